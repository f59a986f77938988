import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
import { Badge, Card, Column, Row, Text, Touchable, type BadgeProps } from '../common';
import { SplitRow } from './SplitRow';

/** The texts of a card, as a `*.view.ts` file derives them. */
export interface RecordCardView {
  title: string;
  amount?: string;
  amountColor?: ColorName;
  subtitle?: string;
  metadata?: string;
  metadataColor?: ColorName;
  badge?: BadgeProps;
}

interface RecordCardProps extends RecordCardView {
  /** An `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  onPress: () => void;
  /** Shown under the texts. */
  children?: ReactNode;
}

const LINE_GAP = { gap: 2 };

/** A record in a list. */
export function RecordCard({
  leading,
  title,
  amount,
  amountColor,
  subtitle,
  metadata,
  metadataColor,
  badge,
  onPress,
  children,
}: RecordCardProps): ReactNode {
  const amountText = amount ? (
    <Text variant="rowTitle" color={amountColor} isNumeric>
      {amount}
    </Text>
  ) : null;
  return (
    <Touchable onPress={onPress}>
      <Card gap="sm">
        <Row gap="md">
          {leading}
          <Column isFlexible style={LINE_GAP}>
            <SplitRow align="flex-start" trailing={amountText}>
              <Text variant="rowTitle" numberOfLines={2}>
                {title}
              </Text>
            </SplitRow>
            {subtitle ? (
              <Text color="textSecondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
            {metadata || badge ? (
              <SplitRow trailing={badge && <Badge {...badge} />}>
                <Text variant="metadata" color={metadataColor} numberOfLines={2}>
                  {metadata}
                </Text>
              </SplitRow>
            ) : null}
          </Column>
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}
