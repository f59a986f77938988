import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
    flexWrap: isWrapping ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
