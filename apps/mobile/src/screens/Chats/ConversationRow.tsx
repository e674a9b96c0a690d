import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { StateTag, Thumbnail, Words } from '@item-sharing/shared/components';
import { GiverBadge } from '@item-sharing/shared/components/badges';
import { CORNER, SPACE } from '@item-sharing/shared/constants';
import { usePalette } from '@item-sharing/shared/contexts';
import { useWording } from '@item-sharing/shared/hooks';
import { isGone } from '@item-sharing/shared/rules';
import type { Conversation } from '@item-sharing/shared/schemas';
import { useChatTimes } from '../../components/chat/useChatTimes';
import { useLastMessageText } from '../../components/chat/useLastMessageText';

interface Props {
  conversation: Conversation;
  onOpen: () => void;
}

/** The badge is a button too, so the row's own button lies behind the content instead of around it. */
export function ConversationRow({ conversation, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const { nameOf } = useWording();
  const times = useChatTimes();
  const preview = useLastMessageText(conversation);
  const { item, otherUser, lastMessage, unread } = conversation;

  const name = nameOf(otherUser);
  const title = item.title || t('common.noLongerAvailable');
  const showsState = !isGone(item) && item.state !== 'available';
  const time = lastMessage && times.brief(lastMessage.sentAt);
  const spoken = [
    name,
    title,
    showsState && t(`common.states.${item.state}`),
    unread > 0 && t('chat.unread', { count: unread }),
    preview,
    time,
  ];

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <Pressable
        role="button"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={onOpen}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: colors.surface },
        ]}
      />
      <Thumbnail item={item} style={[styles.thumbnail, styles.inert]} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <View aria-hidden style={[styles.name, styles.inert]}>
            <Words size="row" strong numberOfLines={1}>
              {name}
            </Words>
          </View>
          <View style={styles.badge}>
            <GiverBadge person={otherUser} compact />
          </View>
          <View aria-hidden style={[styles.time, styles.inert]}>
            <Words size="fine" tone={unread > 0 ? 'primary' : 'muted'}>
              {time}
            </Words>
          </View>
        </View>
        <View aria-hidden style={[styles.line, styles.inert]}>
          <Words size="small" numberOfLines={1} style={styles.name}>
            {title}
          </Words>
          {showsState && <StateTag state={item.state} />}
        </View>
        <View aria-hidden style={[styles.line, styles.inert]}>
          <Words
            tone={unread > 0 ? 'text' : 'muted'}
            strong={unread > 0}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </Words>
          {unread > 0 && (
            <View style={[styles.count, { backgroundColor: colors.primary }]}>
              <Words size="fine" tone="onPrimary" strong>
                {unread > 99 ? '99+' : unread}
              </Words>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  inert: { pointerEvents: 'none' },
  thumbnail: { width: 64, height: 64, borderRadius: CORNER.card },
  texts: { flex: 1, gap: 2, pointerEvents: 'box-none' },
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  name: { flexShrink: 1 },
  // Its touch target is taller than the line.
  badge: { marginVertical: -SPACE.gap },
  time: { marginLeft: 'auto', paddingLeft: SPACE.tight },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  preview: { flex: 1 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: CORNER.card,
  },
});
