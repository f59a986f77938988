import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { t } from '../../i18n';
import { RADII, useTheme } from '../../theme';
import { Card, Column, Row } from '../common';

function Placeholder({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: RADII.control, backgroundColor: colors.track }} />
  );
}

/** Cards in the shape of list rows, shown while a query loads. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Placeholder width={44} height={44} />
            <Column gap="sm" isFlexible>
              <Placeholder width="55%" height={14} />
              <Placeholder width="80%" height={12} />
            </Column>
            <Placeholder width={64} height={14} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
