import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  Notice,
  QueryFallback,
  useToasts,
  Words,
} from '@item-sharing/shared/components';
import { AreaCircle } from '@item-sharing/shared/components/distance';
import { SPACE } from '@item-sharing/shared/constants';
import type { ItemFields } from '@item-sharing/shared/services';
import { ItemForm } from '../components/item-form/ItemForm';
import { LeaveGuard } from '../components/LeaveGuard';
import type { StackScreen } from '../navigation/routes';
import { useEditableItem } from './EditItem/useEditableItem';
import { useItemEditing } from './EditItem/useItemEditing';

export function EditItemScreen({
  route,
  navigation,
}: StackScreen<'EditItem'>): ReactElement {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const item = useEditableItem(itemId);
  const showItem = (): void => navigation.popTo('ItemDetail', { itemId });

  if (item.status === 'waiting') return <QueryFallback query={item.query} />;
  if (item.status === 'refused') {
    return (
      <Notice icon={faBan} title={t('posting.notEditable')}>
        <ActionButton label={t('common.back')} onPress={showItem} />
      </Notice>
    );
  }
  return (
    <EditForm
      itemId={itemId}
      saved={item.fields}
      areaLabel={item.areaLabel}
      onSaved={showItem}
    />
  );
}

interface Props {
  itemId: string;
  saved: ItemFields;
  areaLabel: string;
  onSaved: () => void;
}

function EditForm({ itemId, saved, areaLabel, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const toasts = useToasts();
  const { fields, edit, submission, hasChanges, isSaved } = useItemEditing(
    itemId,
    saved,
  );

  // In an effect, so that the guard has been lifted first.
  const leave = useEffectEvent(() => {
    toasts.success(t('posting.saved'));
    onSaved();
  });
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  return (
    <>
      <ItemForm
        fields={fields}
        onChange={edit}
        submission={submission}
        hasLocation
        renderLocation={() => (
          <View style={styles.location}>
            <Words strong>{t('posting.location')}</Words>
            <AreaCircle areaLabel={areaLabel} />
            <Words size="small" tone="muted">
              {t('posting.locationFixed')}
            </Words>
          </View>
        )}
      />
      <LeaveGuard hasChanges={hasChanges} />
    </>
  );
}

const styles = StyleSheet.create({ location: { gap: SPACE.tight } });
