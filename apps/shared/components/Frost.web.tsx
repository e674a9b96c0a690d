import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../contexts';

export function Frost(): ReactElement {
  const colors = usePalette();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.blur,
        { backgroundColor: colors.frost },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  blur: { backdropFilter: 'blur(20px)', zIndex: -1 } as ViewStyle,
});
