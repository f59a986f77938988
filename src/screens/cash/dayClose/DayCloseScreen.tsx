import { getCountDifference, type DayClose } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, CardHeader, Divider, Text, ValueRow } from '../../../components/common';
import { Banner } from '../../../components/feedback';
import { AmountField, FormScreen } from '../../../components/forms';
import { amountSchema } from '../../../components/forms/schemas';
import { QueryScreen } from '../../../components/layout';
import type { CashDaySummary } from '../../../database/queries/cash.queries';
import { t } from '../../../i18n';
import { formatAmount, formatRelativeDateTime, formatSignedAmount } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useCashDaySummaryQuery } from '../../../store/endpoints/cash.endpoints';
import { useShop } from '../../../store/shopContext';
import { EntryNoteField } from '../../entries/EntryNoteField';
import { ICON_BY_PAY_METHOD } from '../../payments/payment.view';
import { toCountResultView } from './dayClose.view';
import { useDayCloseForm } from './useDayCloseForm';

function CashSummaryCard({ summary }: { summary: CashDaySummary }): ReactNode {
  return (
    <Card gap="sm">
      <CardHeader icon={ICON_BY_PAY_METHOD.cash} title={t('cash.dayClose.cashSummary')} />
      <ValueRow label={t('cash.dayClose.openingCash')} value={formatAmount(summary.openingCash)} />
      {summary.cashChanges.map(({ kind, change }) => (
        <ValueRow
          key={kind}
          label={t(`cash.kinds.${kind}`)}
          value={formatSignedAmount(change)}
          color={change > 0 ? 'success' : 'danger'}
        />
      ))}
      <Divider />
      <ValueRow
        label={t('cash.dayClose.expectedCash')}
        value={formatAmount(summary.expectedCash)}
        isEmphasized
      />
    </Card>
  );
}

function CountResultBanner(count: Pick<DayClose, 'expectedCash' | 'countedCash'>): ReactNode {
  const { label, icon, tone } = toCountResultView(count);
  const message = (
    <>
      <Text weight="bold">{label}</Text>
      {getCountDifference(count) !== 0 && `\n${t('cash.dayClose.differenceNotice')}`}
    </>
  );
  return <Banner icon={icon} tone={tone} message={message} />;
}

function DayCloseForm({
  summary,
  onSaved,
}: {
  summary: CashDaySummary;
  onSaved: () => void;
}): ReactNode {
  const { expectedCash, cardChange, transferChange, lastClose } = summary;
  const { today } = useShop();
  const form = useDayCloseForm(onSaved);
  const countedText = useWatch({ control: form.control, name: 'countedCash' });
  const { data: countedCash } = amountSchema.safeParse(countedText);
  const lastCloseText = lastClose
    ? t('cash.dayClose.lastClose', { time: formatRelativeDateTime(lastClose.at, today) })
    : undefined;

  return (
    <FormScreen
      title={t('cash.dayClose.title')}
      subtitle={lastCloseText}
      form={form}
      submitButton={{ label: t('cash.dayClose.submit') }}
    >
      <CashSummaryCard summary={summary} />
      <AmountField
        control={form.control}
        name="countedCash"
        label={t('cash.dayClose.countedCash')}
        hint={countedCash === undefined ? t('cash.dayClose.countHint') : undefined}
        returnKeyType="done"
      />
      {countedCash !== undefined && (
        <CountResultBanner expectedCash={expectedCash} countedCash={countedCash} />
      )}
      <EntryNoteField form={form} name="note" />
      <Card gap="sm">
        <CardHeader icon={ICON_BY_PAY_METHOD.card} title={t('cash.dayClose.bankSummary')} />
        <ValueRow label={t('common.payMethods.card')} value={formatSignedAmount(cardChange)} />
        <ValueRow
          label={t('common.payMethods.transfer')}
          value={formatSignedAmount(transferChange)}
        />
      </Card>
    </FormScreen>
  );
}

export function DayCloseScreen({ navigation }: ScreenProps<'DayClose'>): ReactNode {
  const summaryQuery = useCashDaySummaryQuery(useShop().today);
  return (
    <QueryScreen query={summaryQuery} variant="form" title={t('cash.dayClose.title')}>
      {(summary) => <DayCloseForm summary={summary} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
