import type { Scheme } from '@item-sharing/shared/constants';
import type { AppearanceChoice } from '@item-sharing/shared/contexts';

export function tellSystem(
  { language }: AppearanceChoice,
  scheme: Scheme,
): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
}
