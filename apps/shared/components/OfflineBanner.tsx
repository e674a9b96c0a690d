import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants';
import { usePalette } from '../contexts';
import { useIsOnline } from '../hooks';
import { isWorthRetrying } from '../services';
import { Icon } from './Icon';
import { Words } from './Words';

/** Shows while the device is offline, or while `error` says that the server gave no fresh data. */
export function OfflineBanner({
  error,
}: {
  error?: unknown;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = usePalette();
  const isOnline = useIsOnline();
  if (isOnline && !(error && isWorthRetrying(error))) return null;
  return (
    <View
      role="status"
      style={[styles.banner, { backgroundColor: colors.surface }]}
    >
      <Icon icon={faPlugCircleXmark} size={14} tone="muted" />
      <Words size="small" style={styles.text}>
        {t('common.offline')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
  },
  text: { flex: 1 },
});
