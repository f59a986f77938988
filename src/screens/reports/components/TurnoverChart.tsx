import { KURUS_PER_LIRA } from '@tezgah/domain';
import { useState, type ReactNode } from 'react';
import { BarChart } from '../../../components/charts';
import { Button, Column, Divider, Row, Text, ValueRow } from '../../../components/common';
import { t } from '../../../i18n';
import { formatAmount, joinParts } from '../../../i18n/format';
import { formatAxisAmount, getPeakBar, type TurnoverBar } from '../turnoverChart.view';

/** Shows `bars` as a chart, with the amount of the touched or highest one, or as a table. */
export function TurnoverChart({ bars }: { bars: TurnoverBar[] }): ReactNode {
  const [isTableShown, setIsTableShown] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];
  const peakBar = getPeakBar(bars);
  const { title, value } = selectedBar ?? peakBar;
  return (
    <>
      {isTableShown ? (
        <Column gap="sm">
          {bars
            .filter((bar) => bar.value !== 0)
            .map((bar) => (
              <ValueRow key={bar.title} label={bar.title} value={formatAmount(bar.value)} />
            ))}
        </Column>
      ) : (
        <BarChart
          label={t('reports.chart.label', {
            interval: peakBar.title,
            amount: formatAmount(peakBar.value),
          })}
          bars={bars}
          minStep={KURUS_PER_LIRA}
          formatTick={formatAxisAmount}
          selectedIndex={selectedIndex}
          onSelect={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
        />
      )}
      <Divider />
      <Row gap="lg">
        <Text variant="metadata" isFlexible>
          {joinParts(!selectedBar && t('reports.chart.peak'), title, formatAmount(value))}
        </Text>
        <Button
          variant="text"
          size="inline"
          label={t(isTableShown ? 'reports.chart.showChart' : 'reports.chart.showTable')}
          onPress={() => setIsTableShown(!isTableShown)}
        />
      </Row>
    </>
  );
}
