import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants';
import { usePalette } from '../../contexts';
import { isGone } from '../../rules';
import type { ItemSummary } from '../../schemas';
import { DistanceLabel } from '../distance';
import { StateTag } from '../StateTag';
import { Tappable } from '../Tappable';
import { Thumbnail } from '../Thumbnail';
import { ItemCaption } from './ItemCaption';

interface Props {
  item: ItemSummary;
  onPress: (item: ItemSummary) => void;
  showState?: boolean;
}

export const ItemRow = memo(function ItemRow({
  item,
  onPress,
  showState,
}: Props): ReactElement {
  const colors = usePalette();
  return (
    <Tappable
      disabled={isGone(item)}
      onPress={() => onPress(item)}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <Thumbnail item={item} style={styles.photo} />
      <View style={styles.text}>
        <ItemCaption item={item} />
        <View style={styles.tags}>
          <DistanceLabel item={item} />
          {showState && !isGone(item) && <StateTag state={item.state} />}
        </View>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    marginHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  photo: { width: 80, height: 80, borderRadius: CORNER.card },
  text: { flex: 1, gap: 2 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.tight,
    marginTop: SPACE.hair,
  },
});
