import type { StockItem } from '@tezgah/domain';
import { useState, type ReactNode } from 'react';
import { QueryScreen } from '../../../components/layout';
import { t } from '../../../i18n';
import { useSpokenItemMatchesQuery } from '../../../store/endpoints/voice.endpoints';
import { StockItemCard } from '../../stock/components/StockItemCard';
import { StockItemSearchSheet } from '../../stock/components/StockItemSearchSheet';
import { CandidateChoice, type ChoiceOptions } from './CandidateChoice';

interface ItemChoiceProps extends ChoiceOptions {
  spokenName: string;
  candidates: StockItem[];
  onChoose: (item: StockItem | null) => void;
}

function ItemChoice({ candidates, onChoose, ...choiceProps }: ItemChoiceProps): ReactNode {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  return (
    <>
      <CandidateChoice
        {...choiceProps}
        kind="item"
        candidateCards={candidates.map((item) => (
          <StockItemCard key={item.id} item={item} onPress={() => onChoose(item)} />
        ))}
        onSearch={() => setIsSearchOpen(true)}
        onSkip={() => onChoose(null)}
      />
      {isSearchOpen && (
        <StockItemSearchSheet onSelect={onChoose} onClose={() => setIsSearchOpen(false)} />
      )}
    </>
  );
}

interface ItemResolverProps extends ChoiceOptions {
  itemNames: string[];
  /** Renders the whole screen once each name has its item, or null if the user skipped it. */
  children: (items: (StockItem | null)[]) => ReactNode;
}

/** Finds the spoken items in the stock, and asks the user about each doubtful one in turn. */
export function ItemResolver({
  itemNames,
  children,
  ...choiceOptions
}: ItemResolverProps): ReactNode {
  const matchesQuery = useSpokenItemMatchesQuery(itemNames);
  const [choiceByIndex, setChoiceByIndex] = useState<Record<number, StockItem | null>>({});

  return (
    <QueryScreen query={matchesQuery} variant="form" title={t('assistant.title')}>
      {(matches) => {
        const items = matches.map(({ record }, index) => record ?? choiceByIndex[index]);
        if (items.every((item) => item !== undefined)) return children(items);
        const index = items.indexOf(undefined);
        return (
          <ItemChoice
            key={index}
            {...choiceOptions}
            spokenName={itemNames[index] ?? ''}
            candidates={matches[index]?.candidates ?? []}
            onChoose={(item) => setChoiceByIndex({ ...choiceByIndex, [index]: item })}
          />
        );
      }}
    </QueryScreen>
  );
}
