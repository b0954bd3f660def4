import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** react-native-web omits Space for checkboxes, radios and tabs, and Enter for links. */
function getMissingKeyProps(role: Props['role'], onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
      event.preventDefault();
      onPress();
    },
  };
}

/** Distinguishes controls that share a visible `label`: "Book: 7 May 2027". */
export function getSpokenLabel(label: string, context: string | undefined): string {
  return context ? `${label}: ${context}` : label;
}

/** The base of every control: a role and pressed feedback. */
export function Touchable({ role = 'button', style, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...(Platform.OS === 'web' && role !== 'button' && getMissingKeyProps(role, onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
