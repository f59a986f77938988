import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING, type ColorName, type Tone } from '../../theme';
import {
  Column,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
  type ActionProps,
  type IconSource,
} from '../common';
import { SplitRow } from './SplitRow';

export interface ListRowProps extends Partial<ActionProps> {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  tone?: Tone;
  /** An amount or other value at the right. */
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  /** Replaces the chevron that a pressable row with no value has. */
  trailing?: ReactNode;
  /** Makes the row one choice of several. */
  isSelected?: boolean;
}

/** A row inside a card or a sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  valueColor,
  valueCaption,
  trailing,
  isSelected,
  onPress,
  ...actionProps
}: ListRowProps): ReactNode {
  const hasChevron = onPress !== undefined && value === undefined && trailing === undefined;
  const valueTexts = value !== undefined && (
    <Column align="flex-end" style={styles.value}>
      <Text variant="rowTitle" color={valueColor} align="right" isNumeric>
        {value}
      </Text>
      {valueCaption ? (
        <Text variant="metadata" align="right" isNumeric>
          {valueCaption}
        </Text>
      ) : null}
    </Column>
  );
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} size="sm" />}
      <Column isFlexible>
        <SplitRow trailing={valueTexts}>
          <Text variant="rowTitle" weight="medium" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
        </SplitRow>
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      {...actionProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.button, paddingVertical: SPACING.sm },
  value: { maxWidth: '100%' },
});
