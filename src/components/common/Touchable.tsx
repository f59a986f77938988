import { createContext, use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** True while the business's trial or subscription has expired. */
export const ReadOnlyContext = createContext(false);

/** The props that every pressable component shares. */
export interface ActionProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Marks a control that adds or edits records, which is disabled while the app is read-only. */
  isWriteAction?: boolean;
}

type TouchableProps = ActionProps &
  Omit<PressableProps, 'onPress' | 'disabled' | 'style'> & { style?: StyleProp<ViewStyle> };

export function Touchable({
  onPress,
  isDisabled,
  isWriteAction,
  style,
  ...props
}: TouchableProps): ReactNode {
  const isReadOnly = use(ReadOnlyContext);
  const isInactive = Boolean(isDisabled || (isWriteAction && isReadOnly));
  return (
    <Pressable
      role="button"
      disabled={isInactive}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isInactive && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.4 } });
