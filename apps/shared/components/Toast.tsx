import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SIZE, SPACE } from '../constants';
import { usePalette } from '../contexts';
import { useWording } from '../hooks';
import { isWorthRetrying } from '../services';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { Words } from './Words';

interface ToastContent {
  message: string;
  detail?: string;
  isFailure?: boolean;
  onRetry?: () => void;
}

function ToastCard({
  message,
  detail,
  isFailure,
  onRetry,
}: ToastContent): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const surface = {
    backgroundColor: colors.raised,
    borderColor: colors.divider,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  };
  return (
    <View style={[styles.lane, { paddingTop: insets.top + SPACE.tight }]}>
      <View role="alert" style={[styles.toast, surface]}>
        <Icon
          icon={isFailure ? faCircleExclamation : faCircleCheck}
          size={20}
          tone={isFailure ? 'error' : 'success'}
        />
        <View style={styles.text}>
          <Words strong>{message}</Words>
          {detail && (
            <Words size="small" tone="muted">
              {detail}
            </Words>
          )}
        </View>
        {onRetry && (
          <ActionButton
            kind="plain"
            label={t('common.retry')}
            onPress={() => {
              Notifier.hideNotification();
              onRetry();
            }}
          />
        )}
      </View>
    </View>
  );
}

function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(
    [content.message, content.detail].join(' '),
  );
  Notifier.showNotification({
    Component: ToastCard,
    componentProps: content,
    duration: content.onRetry ? 10_000 : 5_000,
    // The library's own tap handler would swallow the tap on Retry.
    hideOnPress: !content.onRetry,
  });
}

interface Toasts {
  success: (message: string, detail?: string) => void;
  problem: (message: string) => void;
  /** Says why a call failed, and offers `retry` when trying again could help. */
  failure: (error: unknown, retry?: () => void) => void;
}

export function useToasts(): Toasts {
  const wording = useWording();
  return useMemo(
    () => ({
      success: (message, detail) => showToast({ message, detail }),
      problem: message => showToast({ message, isFailure: true }),
      failure: (error, retry) =>
        showToast({
          message: wording.failure(error),
          isFailure: true,
          onRetry: isWorthRetrying(error) ? retry : undefined,
        }),
    }),
    [wording],
  );
}

const styles = StyleSheet.create({
  lane: { paddingHorizontal: SPACE.gap },
  toast: {
    minHeight: SIZE.button + SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
    borderWidth: 1,
    borderRadius: CORNER.dialog,
  },
  text: { flex: 1 },
});
