import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Notice } from '@item-sharing/shared/components';
import { AreaCircle } from '@item-sharing/shared/components/distance';
import { SPACE } from '@item-sharing/shared/constants';
import { useAccount } from '@item-sharing/shared/contexts';
import { DiscardDialog } from '../components/item-form/DiscardDialog';
import { ItemForm } from '../components/item-form/ItemForm';
import { SpotField } from '../components/location/SpotField';
import { useDefaultSpot } from '../components/location/useDefaultSpot';
import { PageTitle } from '../components/ScreenFrame';
import { useDraft, type DraftState } from './Post/useDraft';
import { usePublishing } from './Post/usePublishing';

export function PostScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useAccount();
  const state = useDraft();
  if (status === 'suspended')
    return <Notice icon={faBan} title={t('failures.account_suspended')} />;
  return state && <DraftForm key={state.round} state={state} />;
}

function DraftForm({ state }: { state: DraftState }): ReactElement {
  const { t } = useTranslation();
  const { draft, isStarted, update, clear } = state;
  const suggestedSpot = useDefaultSpot();
  const spot = draft.spot ?? suggestedSpot;
  const submission = usePublishing(state, spot);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const edit = (change: Parameters<DraftState['update']>[0]): void =>
    submission.ifIdle(() => void update(change));

  return (
    <>
      <ItemForm
        fields={draft}
        onChange={edit}
        submission={submission}
        heading={
          <PageTitle title={t('common.postItem')}>
            {isStarted && submission.progress === null && (
              <IconButton
                icon={faTrashCan}
                tone="muted"
                label={t('posting.discardDraft')}
                onPress={() => setIsDiscarding(true)}
              />
            )}
          </PageTitle>
        }
        hasLocation={spot !== null}
        renderLocation={problem => (
          <View style={styles.location}>
            <SpotField
              label={t('posting.location')}
              vagueHint={t('posting.locationVague')}
              value={spot}
              onChange={chosen => edit(() => ({ spot: chosen }))}
              error={problem}
            />
            <AreaCircle />
          </View>
        )}
      />
      {isDiscarding && (
        <DiscardDialog
          of="Draft"
          onKeep={() => setIsDiscarding(false)}
          onDiscard={clear}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ location: { gap: SPACE.gap } });
