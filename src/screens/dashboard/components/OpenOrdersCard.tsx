import { OPEN_STATUSES } from '@tezgah/domain';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader, Column, Row, Text, Touchable } from '../../../components/common';
import type { OpenWorkOrderCounts } from '../../../database/queries/workOrderList.queries';
import { t } from '../../../i18n';
import { formatCount } from '../../../i18n/format';
import { RADII, SIZES, useTheme } from '../../../theme';
import { TONE_BY_STATUS } from '../../workOrders/workOrder.view';
import { useOrderListNavigation } from '../useOrderListNavigation';

function StatusShares({ counts }: { counts: OpenWorkOrderCounts }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      {OPEN_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <View
          key={status}
          style={[
            styles.segment,
            { flex: counts[status], backgroundColor: colors[TONE_BY_STATUS[status]] },
          ]}
        />
      ))}
    </Row>
  );
}

export function OpenOrdersCard({ counts }: { counts: OpenWorkOrderCounts }): ReactNode {
  const openOrderList = useOrderListNavigation();
  if (counts.open === 0) {
    return (
      <Card>
        <CardHeader icon={Wrench} title={t('dashboard.noOpenOrders')} />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader
        icon={Wrench}
        title={t('dashboard.openOrderCount', { orderCount: counts.open })}
        action={{
          label: t('common.all'),
          accessibleLabel: t('dashboard.allOpenOrders'),
          onPress: () => openOrderList('open'),
        }}
      />
      <Column gap="sm">
        <StatusShares counts={counts} />
        <Row gap="none">
          {OPEN_STATUSES.map((status) => (
            <Touchable
              key={status}
              aria-label={`${t(`workOrders.statuses.${status}`)}: ${counts[status]}`}
              onPress={() => openOrderList(status)}
              style={styles.status}
            >
              <Text variant="heading" color={TONE_BY_STATUS[status]} isNumeric>
                {formatCount(counts[status])}
              </Text>
              <Text variant="metadata" numberOfLines={1} adjustsFontSizeToFit>
                {t(`dashboard.shortStatuses.${status}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { height: 8, minWidth: 8, borderRadius: RADII.pill },
  status: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
