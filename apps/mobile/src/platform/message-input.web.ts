import type { TextInputProps, TextStyle } from 'react-native';

/** Enter sends, Shift+Enter starts a new line, and the field grows with its text. */
export function messageInputProps(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: { fieldSizing: 'content' } as TextStyle,
    onKeyPress: event => {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
