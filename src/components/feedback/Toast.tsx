import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../platform/adapters';
import { GUTTER, RADII, SIZES, SPACING, TRANSITION_MS, useTheme } from '../../theme';
import { Icon, Text } from '../common';

const APPEARANCE_BY_KIND = {
  success: { icon: CircleCheck, tone: 'success', durationMs: 2000 },
  error: { icon: CircleAlert, tone: 'danger', durationMs: 5000 },
} as const;

interface ToastProps {
  message: string;
  kind: keyof typeof APPEARANCE_BY_KIND;
}

type ShowToast = (message: string, kind?: ToastProps['kind']) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** It sits at the top, clear of the keyboard, and lets touches through. */
function Toast({ message, kind }: ToastProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { icon, tone } = APPEARANCE_BY_KIND[kind];
  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(TRANSITION_MS)}
      exiting={FadeOut.duration(TRANSITION_MS)}
      style={[
        styles.toast,
        { top: top + SPACING.xs, backgroundColor: colors.surface, borderColor: colors[tone] },
      ]}
    >
      <Icon icon={icon} color={tone} />
      <Text role="alert" weight="medium" isFlexible>
        {message}
      </Text>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { playHaptic } = usePlatform();
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => {
      playHaptic(kind);
      AccessibilityInfo.announceForAccessibility(message);
      setToast({ message, kind });
    },
    [playHaptic],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), APPEARANCE_BY_KIND[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Returns the function that shows a toast, with its haptic feedback. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button + SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
