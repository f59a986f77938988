import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card, Icon, Row, Text, Touchable } from '../../../components/common';
import { AmountField } from '../../../components/forms';
import { t } from '../../../i18n';
import { SPACING } from '../../../theme';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { ConditionFields } from './ConditionFields';
import type { IntakeFormValues } from './intake.model';

/** The optional part of an intake. It cannot be collapsed over a deposit that would be saved. */
export function IntakeExtras(): ReactNode {
  const { control } = useFormContext<IntakeFormValues>();
  const hasDeposit = useWatch({ control, name: 'deposit' }) !== '';
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={SPACING.md}
        onPress={() => setIsExpanded(!isExpanded || hasDeposit)}
      >
        <Row>
          <Text color="textSecondary" isFlexible>
            {t('intake.extras')}
          </Text>
          {!hasDeposit && <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
        </Row>
      </Touchable>
      {isExpanded && (
        <>
          <ConditionFields />
          <AmountField
            control={control}
            name="deposit"
            label={t('intake.deposit')}
            returnKeyType="done"
          />
          {hasDeposit && <PaymentMethodField control={control} name="depositMethod" />}
        </>
      )}
    </Card>
  );
}
