import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { createConfig, StyledProvider } from '@gluestack-ui/themed';
import { useFonts } from 'expo-font';
import { createContext, use, type ReactNode } from 'react';
import { COLORS_BY_SCHEME, RADII, SPACING, type Colors, type ColorScheme } from './tokens';

const gluestackConfig = createConfig({
  aliases: { bg: 'backgroundColor' },
  tokens: { colors: COLORS_BY_SCHEME.light, space: SPACING, radii: RADII },
  themes: { dark: { colors: COLORS_BY_SCHEME.dark } },
} as const);

type GluestackConfig = typeof gluestackConfig;

declare module '@gluestack-ui/themed' {
  interface UIConfig extends GluestackConfig {}
}

const SchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

export function ThemeProvider({
  scheme,
  children,
}: {
  scheme: ColorScheme;
  children: ReactNode;
}): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <StyledProvider config={gluestackConfig} colorMode={scheme}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </StyledProvider>
  );
}
