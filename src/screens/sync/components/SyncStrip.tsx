import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/common';
import { TintedIcon, TintedSurface, TintedText } from '../../../components/common/TintedSurface';
import { GUTTER, SPACING } from '../../../theme';
import { useSyncView } from '../useSyncView';

/** A line above the tabs, shown while changes cannot reach the server. */
export function SyncStrip(): ReactNode {
  const navigation = useNavigation();
  const { condition, icon, tone, title } = useSyncView();
  if (condition === 'synced' || condition === 'pending') return null;
  return (
    <Touchable hitSlop={{ top: SPACING.lg }} onPress={() => navigation.navigate('Sync')}>
      <TintedSurface tone={tone} style={styles.strip}>
        <TintedIcon icon={icon} size="sm" />
        <TintedText variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </TintedText>
      </TintedSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  title: { flexShrink: 1 },
});
