import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/common';
import { ChipSelector } from '../../components/forms';
import { Screen, ScreenFooter } from '../../components/layout';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useShop } from '../../store/shopContext';
import { CashBalanceCard } from './components/CashBalanceCard';
import { CashMoveList } from './components/CashMoveList';
import { DayCloseList } from './dayClose/DayCloseList';

export function CashBoxScreen({ navigation }: ScreenProps<'CashBox'>): ReactNode {
  const { hasPermission } = useShop();
  const [tab, setTab] = useState<'moves' | 'dayCloses'>('moves');
  const header = (
    <>
      <CashBalanceCard />
      <ChipSelector
        options={[
          { value: 'moves', label: t('cash.tabs.moves') },
          { value: 'dayCloses', label: t('cash.tabs.dayCloses') },
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen
      title={t('navigation.CashBox')}
      actions={
        <>
          <Button
            variant="secondary"
            size="compact"
            label={t('cash.dayClose.title')}
            onPress={() => navigation.navigate('DayClose')}
            isWriteAction
          />
          {hasPermission('manageBusiness') && (
            <IconButton
              icon={Tags}
              label={t('cash.categoryList.title')}
              onPress={() => navigation.navigate('CashCategories')}
            />
          )}
        </>
      }
    >
      {tab === 'moves' ? <CashMoveList header={header} /> : <DayCloseList header={header} />}
      <ScreenFooter>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('cash.entry.add.in')}
          onPress={() => navigation.navigate('CashEntryForm', { direction: 'in' })}
          isWriteAction
          isFlexible
        />
        <Button
          icon={Minus}
          label={t('cash.entry.add.out')}
          onPress={() => navigation.navigate('CashEntryForm', { direction: 'out' })}
          isWriteAction
          isFlexible
        />
      </ScreenFooter>
    </Screen>
  );
}
