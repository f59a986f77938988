import { createContext, use, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
// Inside a sheet on Android, React Native's own scroll view loses the drag to the sheet.
import { ScrollView } from 'react-native-gesture-handler';
import { formatCount } from '../../i18n/format';
import { GUTTER, RADII, SIZES, SPACING, toTint, useTheme } from '../../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type ActionProps } from './Touchable';

/** Scrolls the enclosing `ChipRow` to the chip with this layout. */
const ScrollToChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

interface ChipProps extends ActionProps {
  label: string;
  icon?: IconSource;
  count?: number;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  count,
  isSelected = false,
  role = 'button',
  ...actionProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const scrollToChip = use(ScrollToChipContext);
  const contentColor = isSelected ? 'accent' : 'textSecondary';
  const surface = isSelected
    ? { backgroundColor: toTint(colors.accent), borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-label={count === undefined ? label : `${label} ${formatCount(count)}`}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      onLayout={({ nativeEvent }) => isSelected && scrollToChip?.(nativeEvent.layout)}
      {...actionProps}
    >
      <View style={[styles.chip, surface]}>
        {icon && <Icon icon={icon} size="sm" color={contentColor} />}
        <Text weight="medium" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text weight="bold" color={contentColor}>
            {formatCount(count)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls to the screen's edges, or wraps. */
export function ChipRow({
  isWrapping,
  children,
}: {
  isWrapping?: boolean;
  children: ReactNode;
}): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: rowWidth } = useWindowDimensions();

  function scrollToChip({ x, width }: LayoutRectangle): void {
    const offset = x + width + SIZES.touchTarget - rowWidth;
    if (offset > 0) scrollViewRef.current?.scrollTo({ x: offset, animated: false });
  }

  if (isWrapping) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollingRow}
    >
      <ScrollToChipContext value={scrollToChip}>{children}</ScrollToChipContext>
    </ScrollView>
  );
}

const TOUCH_PADDING = (SIZES.touchTarget - SIZES.chip) / 2;

const styles = StyleSheet.create({
  touchTarget: { paddingVertical: TOUCH_PADDING, maxWidth: 280 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.chip,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -GUTTER,
    marginVertical: -TOUCH_PADDING,
  },
  scrollingRow: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -TOUCH_PADDING,
  },
});
