import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants';
import { usePalette } from '../../contexts';
import type { ItemSummary } from '../../schemas';
import { DistanceLabel } from '../distance';
import { Tappable } from '../Tappable';
import { Thumbnail } from '../Thumbnail';
import { ItemCaption } from './ItemCaption';

interface Props {
  item: ItemSummary;
  onPress: (item: ItemSummary) => void;
}

/** A card of the grid. Its margin is half of the gap between cards. */
export const ItemTile = memo(function ItemTile({
  item,
  onPress,
}: Props): ReactElement {
  const colors = usePalette();
  return (
    <Tappable
      onPress={() => onPress(item)}
      style={[
        styles.tile,
        { backgroundColor: colors.raised, borderColor: colors.divider },
      ]}
    >
      <Thumbnail item={item} style={styles.photo} />
      <View style={styles.text}>
        <ItemCaption item={item} compact />
      </View>
      <View style={styles.distance}>
        <DistanceLabel item={item} />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    margin: SPACE.gap / 2,
    borderWidth: 1,
    borderRadius: CORNER.card,
    overflow: 'hidden',
  },
  photo: { aspectRatio: 4 / 3 },
  text: { flexGrow: 1, paddingHorizontal: 10, paddingTop: SPACE.tight },
  distance: { padding: 10, paddingTop: 6 },
});
