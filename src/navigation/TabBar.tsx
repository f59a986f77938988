import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../components/common';
import { t } from '../i18n';
import { SyncStrip } from '../screens/sync/components/SyncStrip';
import { RADII, SPACING, toTint, useTheme } from '../theme';
import { TAB_ROUTES } from './tabRoutes';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <Column style={[styles.bar, surface]}>
      <SyncStrip />
      <Row role="tablist" gap="none">
        {TAB_ROUTES.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[styles.iconFrame, isSelected && { backgroundColor: toTint(colors.accent) }]}
              >
                <Icon icon={icon} color={color} />
              </View>
              <Text
                variant={isSelected ? 'label' : 'metadata'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
              >
                {t(`navigation.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: SPACING.sm },
  iconFrame: {
    width: 48,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
});
