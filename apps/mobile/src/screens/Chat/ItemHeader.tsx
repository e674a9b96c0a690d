import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  Icon,
  StateTag,
  Tappable,
  Thumbnail,
  useToasts,
  Words,
} from '@item-sharing/shared/components';
import { DistanceLabel } from '@item-sharing/shared/components/distance';
import { CORNER, SPACE } from '@item-sharing/shared/constants';
import { useAccount, usePalette } from '@item-sharing/shared/contexts';
import { useReserve } from '@item-sharing/shared/hooks';
import { ownerMay } from '@item-sharing/shared/rules';
import type { Conversation } from '@item-sharing/shared/schemas';
import { HandoverLine } from '../../components/handover/HandoverLine';
import { RecipientActions } from '../../components/handover/RecipientActions';

/** The item that a chat is about, where it stands, and each side's next step. */
export function ItemHeader({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const account = useAccount();
  const navigation = useNavigation();
  const { item, otherUser, seekerIsRecipient, readOnly } = conversation;
  const isGone = item.title === '';
  const isGiver = item.owner.id === account.id;
  const seeker = isGiver ? otherUser : account;
  const recipient = seekerIsRecipient ? seeker : null;

  const openItem = (): void =>
    navigation.navigate('ItemDetail', { itemId: item.id }, { pop: true });

  return (
    <View style={[styles.header, { borderColor: colors.divider }]}>
      <Tappable disabled={isGone} onPress={openItem} style={styles.item}>
        <Thumbnail item={item} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Words strong numberOfLines={1}>
            {isGone ? t('common.noLongerAvailable') : item.title}
          </Words>
          {!isGone && (
            <View style={styles.facts}>
              <StateTag state={item.state} />
              <DistanceLabel item={item} />
            </View>
          )}
        </View>
        {!isGone && <Icon icon={faChevronRight} size={14} tone="inputBorder" />}
      </Tappable>
      {!isGone && <HandoverLine state={item.state} recipient={recipient} />}
      {isGiver && !readOnly && ownerMay('reserve', item.state) && (
        <ReserveButton conversation={conversation} />
      )}
      {isGiver && <RecipientActions item={item} recipient={recipient} />}
      {!isGiver && recipient && item.state === 'reserved' && (
        <ActionButton
          kind="outlined"
          label={t('chat.seeInstructions')}
          onPress={openItem}
        />
      )}
    </View>
  );
}

function ReserveButton({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const toasts = useToasts();
  const { mutate, isPending } = useReserve(conversation.item.id);
  const reserve = (): void =>
    mutate(conversation.otherUser.id, {
      onError: error => toasts.failure(error, reserve),
    });
  return (
    <ActionButton
      label={t('chat.reserve')}
      busy={isPending}
      onPress={reserve}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
    borderBottomWidth: 1,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  thumbnail: { width: 48, height: 48, borderRadius: CORNER.control },
  texts: { flex: 1, gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.tight,
  },
});
