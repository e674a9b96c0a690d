import { useWindowDimensions } from 'react-native';
import { SIZE } from '@item-sharing/shared/constants';

/** Whether the window is wider than the app's column. */
export function useIsWide(): boolean {
  return useWindowDimensions().width > SIZE.column;
}
