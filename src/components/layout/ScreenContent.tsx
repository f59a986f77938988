import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GUTTER, SIZES, SPACING } from '../../theme';
import { useRefreshControl } from '../list/useRefreshControl';
import { useBottomInset } from './useBottomInset';

/** Room above the keyboard for the footer and for the focused input's error message. */
const KEYBOARD_CLEARANCE = SIZES.button + 2 * SPACING.md + SIZES.input;

interface ScreenContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of a screen, which keeps the focused input above the keyboard. */
export function ScreenContent({ onRefresh, children }: ScreenContentProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER },
});
