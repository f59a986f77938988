import type { ReactNode } from 'react';
import { Screen } from '../../components/layout';
import { t } from '../../i18n';

export function StockScreen(): ReactNode {
  return (
    <Screen variant="tab" title={t('navigation.Stock')}>
      {null}
    </Screen>
  );
}
