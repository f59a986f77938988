import { useNavigation } from '@react-navigation/native';
import type { DayClose } from '@tezgah/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactNode } from 'react';
import { ListRow, PagedList } from '../../../components/list';
import { t } from '../../../i18n';
import { useDayClosesInfiniteQuery } from '../../../store/endpoints/cash.endpoints';
import { useRequestSync } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { toDayCloseRowView } from './dayClose.view';
import { DayCloseSheet } from './DayCloseSheet';

/** The earlier day closes, under `header`. */
export function DayCloseList({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { today, getMemberName } = useShop();
  const requestSync = useRequestSync();
  const dayClosesQuery = useDayClosesInfiniteQuery();
  const [selectedClose, setSelectedClose] = useState<DayClose | null>(null);
  return (
    <>
      <PagedList
        query={dayClosesQuery}
        header={header}
        isJoined
        renderRow={(dayClose) => (
          <ListRow
            {...toDayCloseRowView(dayClose, getMemberName(dayClose.memberId), today)}
            onPress={() => setSelectedClose(dayClose)}
          />
        )}
        emptyState={{
          icon: Calculator,
          title: t('cash.dayClose.emptyTitle'),
          message: t('cash.dayClose.emptyMessage'),
          action: {
            label: t('cash.dayClose.start'),
            variant: 'secondary',
            isWriteAction: true,
            onPress: () => navigation.navigate('DayClose'),
          },
        }}
        onRefresh={requestSync}
      />
      {selectedClose && (
        <DayCloseSheet dayClose={selectedClose} onClose={() => setSelectedClose(null)} />
      )}
    </>
  );
}
