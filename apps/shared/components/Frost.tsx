import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppearance } from '../contexts';

/** Frosted glass that fills its parent. Android gets only the tint, as the blur can crash there. */
export function Frost(): ReactElement {
  const { colors, scheme } = useAppearance();
  return (
    <>
      {Platform.OS === 'ios' && (
        <BlurView
          blurType={scheme}
          blurAmount={20}
          reducedTransparencyFallbackColor={colors.raised}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.frost }]}
      />
    </>
  );
}
