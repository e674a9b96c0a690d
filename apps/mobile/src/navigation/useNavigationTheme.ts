import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppearance } from '@item-sharing/shared/contexts';

const PLAIN = { fontFamily: 'System', fontWeight: '400' } as const;
const STRONG = { fontFamily: 'System', fontWeight: '600' } as const;

export function useNavigationTheme(): Theme {
  const { colors, scheme } = useAppearance();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: { regular: PLAIN, medium: STRONG, bold: STRONG, heavy: STRONG },
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [colors, scheme],
  );
}
