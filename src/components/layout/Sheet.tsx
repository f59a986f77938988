import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/adapters';
import { GUTTER, RADII, SPACING, TRANSITION_MS, useTheme } from '../../theme';
import { Column, Text } from '../common';
import { ErrorBoundary, ErrorState } from '../feedback';
import { getTalkBackProps, useIsSheetCovered } from './SheetHost';
import { SheetFocusContext, useSheetKeyboard } from './useSheetKeyboard';

const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: TRANSITION_MS };

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** For content whose height changes as the user types, such as search results. */
  isFullHeight?: boolean;
  /** Set it to false while `onClose` may keep the sheet open. */
  isSwipeable?: boolean;
  /** Stays under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

/** The portal is outside the screen's error boundary, so a sheet needs its own. */
function renderCrash(onRetry: () => void): ReactNode {
  return <ErrorState message={t('common.crash.message')} onRetry={onRetry} />;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  isFullHeight = false,
  isSwipeable = true,
  footer,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { subscribeToBackButton } = usePlatform();
  const isCovered = useIsSheetCovered();
  const handleBackPress = useEffectEvent(onClose);
  const [footerHeight, setFooterHeight] = useState(0);
  const { focus, scrollViewRef, contentRef, scrollToFocusedInput } = useSheetKeyboard(footerHeight);
  const bottomPadding = insets.bottom + SPACING.lg;
  // The sheet takes its height from the scrolling content alone, so the footer covers its padding.
  const contentPadding = footer ? footerHeight : bottomPadding;

  useEffect(() => subscribeToBackButton(() => handleBackPress()), [subscribeToBackButton]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal={!isCovered}
        aria-label={title}
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
        {...getTalkBackProps(isCovered)}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose={isSwipeable}
          enableOverDrag={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.xl}
          animationConfigs={ANIMATION}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: colors.background }]}
          onClose={onClose}
        >
          <BottomSheetScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={scrollToFocusedInput}
          >
            <View ref={contentRef} style={[styles.content, { paddingBottom: contentPadding }]}>
              <Column>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
              </Column>
              <ErrorBoundary renderFallback={renderCrash}>
                <SheetFocusContext value={focus}>{children}</SheetFocusContext>
              </ErrorBoundary>
            </View>
          </BottomSheetScrollView>
          {footer ? (
            <View
              style={[
                styles.footer,
                {
                  marginTop: -footerHeight,
                  paddingBottom: bottomPadding,
                  backgroundColor: colors.background,
                },
              ]}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          ) : null}
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

/** A bottom sheet that is open for as long as it is mounted and its screen is in front. */
export function Sheet(props: SheetProps): ReactNode {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
  },
  footer: { paddingTop: SPACING.md, paddingHorizontal: GUTTER },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
});
