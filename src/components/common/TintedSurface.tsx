import { useStyleContext, withStyleContext } from '@gluestack-ui/nativewind-utils/withStyleContext';
import type { ComponentProps, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { getToneTint, useTheme, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

const SCOPE = 'TintedSurface';
const Surface = withStyleContext(View, SCOPE);

function useSurfaceTone(): Tone {
  return useStyleContext(SCOPE).tone;
}

/** A ground in the tint of `tone`. `TintedText` and `TintedIcon` inside it take the same tone. */
export function TintedSurface({ tone, style, ...props }: ViewProps & { tone: Tone }): ReactNode {
  const { scheme } = useTheme();
  return (
    <Surface
      context={{ tone }}
      style={[{ backgroundColor: getToneTint(scheme, tone) }, style]}
      {...props}
    />
  );
}

export function TintedText(props: TextProps): ReactNode {
  return <Text color={useSurfaceTone()} {...props} />;
}

export function TintedIcon(props: ComponentProps<typeof Icon>): ReactNode {
  return <Icon color={useSurfaceTone()} {...props} />;
}
