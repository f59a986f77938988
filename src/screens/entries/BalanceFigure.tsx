import type { ReactNode } from 'react';
import { Column, Text } from '../../components/common';
import type { ColorName } from '../../theme';

interface BalanceFigureProps {
  label: string;
  amount: string;
  color?: ColorName;
}

/** The large amount at the top of a balance card. */
export function BalanceFigure({ label, amount, color }: BalanceFigureProps): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${amount}`}>
      <Text variant="label">{label}</Text>
      <Text variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit isNumeric>
        {amount}
      </Text>
    </Column>
  );
}
