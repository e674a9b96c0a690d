import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  Avatar,
  useToasts,
} from '@item-sharing/shared/components';
import { SPACE } from '@item-sharing/shared/constants';
import { useAccount, useSession } from '@item-sharing/shared/contexts';
import { useSaveAccount } from '@item-sharing/shared/hooks';
import { uploadPhoto, type PickedPhoto } from '@item-sharing/shared/services';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';

/** Saves the picture as soon as it is picked. */
export function AvatarField({
  displayName,
}: {
  displayName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { avatarUrl } = useAccount();
  const session = useSession();
  const saveAccount = useSaveAccount();
  const pickPhotos = usePhotoPicker();
  const toasts = useToasts();
  const [isBusy, setIsBusy] = useState(false);

  const save = async (photo: PickedPhoto): Promise<void> => {
    setIsBusy(true);
    try {
      const { key } = await uploadPhoto(session, photo);
      await saveAccount.mutateAsync({ avatarKey: key });
    } catch (error) {
      toasts.failure(error, () => void save(photo));
    }
    setIsBusy(false);
  };
  const pick = async (): Promise<void> => {
    const [photo] = await pickPhotos('gallery', 1);
    if (photo) await save(photo);
  };

  return (
    <View style={styles.field}>
      <Avatar person={{ displayName, avatarUrl }} size={72} />
      <ActionButton
        kind="plain"
        label={t(
          avatarUrl ? 'account.setup.changePhoto' : 'account.setup.addPhoto',
        )}
        busy={isBusy}
        onPress={() => void pick()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACE.hair },
  button: { flexShrink: 1 },
});
