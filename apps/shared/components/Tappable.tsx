import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** In a browser, Pressable answers Space only as a button, though checkboxes, radios and tabs need it too. */
function pressOnSpace({ role = 'button', onPress }: TappableProps): object {
  if (Platform.OS !== 'web' || role === 'button') return {};
  return {
    onKeyDown: (event: GestureResponderEvent & { key: string }) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** A pressable that shows when it is pressed or disabled. */
export function Tappable({
  style,
  disabled,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      {...(!disabled && pressOnSpace(rest))}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
