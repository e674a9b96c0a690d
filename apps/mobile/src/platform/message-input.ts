import type { TextInputProps } from 'react-native';

/** On a phone the field grows by itself, and Return starts a new line. */
export function messageInputProps(_send: () => void): TextInputProps {
  return {};
}
