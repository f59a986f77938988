import type { ReactNode } from 'react';
import {
  Badge,
  Button,
  Card,
  Column,
  Row,
  Text,
  type ButtonProps,
} from '../../../components/common';
import { t } from '../../../i18n';
import type { AnswerView } from './answer.view';

interface AnswerCardProps extends AnswerView {
  /** Opens the screen that the figure comes from. */
  link: ButtonProps;
  /** Details under the figure. */
  children?: ReactNode;
}

export function AnswerCard({
  label,
  period = t('assistant.answer.now'),
  value,
  caption,
  link,
  children,
}: AnswerCardProps): ReactNode {
  return (
    <Card>
      <Column gap="xs" aria-live="polite">
        <Row>
          <Text role="heading" variant="rowTitle" isFlexible>
            {label}
          </Text>
          <Badge tone="neutral" label={period} />
        </Row>
        {value ? (
          <Text variant="title" isNumeric>
            {value}
          </Text>
        ) : null}
        {caption ? <Text color="textMuted">{caption}</Text> : null}
      </Column>
      {children}
      <Button variant="secondary" size="compact" {...link} />
    </Card>
  );
}
