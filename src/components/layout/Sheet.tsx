import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/adapters';
import { GUTTER, RADII, SPACING, TRANSITION_MS, useTheme } from '../../theme';
import { Column, Text } from '../common';

export const InsideSheetContext = createContext(false);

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
  children: ReactNode;
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isFullHeight = false,
  isSwipeable = true,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { subscribeToBackButton } = usePlatform();
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return subscribeToBackButton(() => handleBackPress());
  }, [subscribeToBackButton]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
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
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column
              gap="md"
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              <Column>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
              </Column>
              <InsideSheetContext value>{children}</InsideSheetContext>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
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
  content: { paddingHorizontal: GUTTER },
});
