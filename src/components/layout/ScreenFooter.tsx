import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { GUTTER, SPACING, useTheme } from '../../theme';
import { Column, Row, Text } from '../common';
import { useBottomInset } from './useBottomInset';

/** The bar that pins a screen's main action at the bottom, and above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: bottomInset + SPACING.md,
  };
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <Row style={[styles.footer, surface]}>{children}</Row>
    </KeyboardStickyView>
  );
}

/** An amount at the left of the footer's button. */
export function FooterAmount({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${amount}`} isFlexible>
      <Text variant="metadata">{label}</Text>
      <Text
        variant={amount.length > 11 ? 'heading' : 'figure'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isNumeric
      >
        {amount}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.md, borderTopWidth: 1 },
});
