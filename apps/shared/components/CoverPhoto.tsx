import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

/** A decorative photo that fills its parent. */
export function CoverPhoto({ uri }: { uri: string }): ReactElement {
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}
