import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Words } from '@item-sharing/shared/components';
import { CORNER, SPACE } from '@item-sharing/shared/constants';
import { usePalette } from '@item-sharing/shared/contexts';

const LOOKS = {
  received: { fill: 'surface', ink: 'text' },
  sent: { fill: 'primary', ink: 'onPrimary' },
  unsent: { fill: 'primaryWash', ink: 'text' },
} as const;

interface Props {
  text: string;
  /** The sender's name, unless it is the viewer. */
  from?: string;
  isUnsent?: boolean;
  /** Small print beneath, such as the time. */
  note?: string;
}

export function Bubble({ text, from, isUnsent, note }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const { fill, ink } = from
    ? LOOKS.received
    : LOOKS[isUnsent ? 'unsent' : 'sent'];
  return (
    <View style={[styles.lane, from ? styles.theirs : styles.mine]}>
      {/* Only its side and colour show who wrote it, so the label says so. */}
      <View
        accessible
        role="article"
        aria-label={
          from
            ? t('chat.from', { name: from, text })
            : t('chat.fromYou', { text })
        }
        style={[styles.bubble, { backgroundColor: colors[fill] }]}
      >
        <Words size="row" tone={ink} selectable>
          {text}
        </Words>
      </View>
      {note && (
        <Words size="fine" tone="muted" style={styles.note}>
          {note}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { paddingVertical: 2 },
  mine: { alignItems: 'flex-end' },
  theirs: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.dialog,
  },
  note: { padding: SPACE.hair },
});
