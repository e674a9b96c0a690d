import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CATEGORY_ICONS } from '../constants';
import { usePalette, useSession } from '../contexts';
import type { ItemSummary } from '../schemas';
import { CoverPhoto } from './CoverPhoto';
import { Icon } from './Icon';

interface Props {
  item: Pick<ItemSummary, 'thumbnailUrl' | 'category'>;
  style: StyleProp<ViewStyle>;
}

/** An item's first photo, or its category's icon when the photo is gone. */
export function Thumbnail({ item, style }: Props): ReactElement {
  const colors = usePalette();
  const session = useSession();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surface }, style]}
    >
      {item.thumbnailUrl ? (
        <CoverPhoto uri={session.urlOf(item.thumbnailUrl)} />
      ) : (
        <Icon
          icon={CATEGORY_ICONS[item.category]}
          size={22}
          tone="inputBorder"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
