import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@item-sharing/shared/components';
import { ownerMay } from '@item-sharing/shared/rules';
import type { Item } from '@item-sharing/shared/schemas';
import { RecipientActions } from '../../components/handover/RecipientActions';
import { RecipientDialog } from './RecipientDialog';

/** The giver's next step: choose someone, then hand the item over. */
export function OwnerBar({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      {ownerMay('reserve', item.state) && (
        <ActionButton
          label={t('items.chooseRecipient')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <RecipientActions item={item} recipient={item.recipient} />
      {isChoosing && (
        <RecipientDialog
          itemId={item.id}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
