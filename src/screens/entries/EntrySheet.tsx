import { canVoidEntry, type Instant } from '@tezgah/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button, Card, Divider, Text, ValueRow, type ButtonProps } from '../../components/common';
import { Banner } from '../../components/feedback';
import { Sheet } from '../../components/layout';
import { t } from '../../i18n';
import { formatDateTime, formatError } from '../../i18n/format';
import { useShop } from '../../store/shopContext';

type EntryAction = Pick<ButtonProps, 'label' | 'onPress'>;

interface EntrySheetProps {
  title: string;
  entry: { at: Instant; memberId: string; note: string | null };
  isVoided?: boolean;
  /** Opens the record that the entry belongs to. */
  linkAction?: EntryAction;
  /** Offered while the entry is not voided, to a member who may void it. */
  voidAction?: EntryAction;
  onClose: () => void;
  /** The `ValueRow`s of the entry's amounts. */
  children: ReactNode;
}

/** Shows an entry of the ledger or the cash box, with who added it and when. */
export function EntrySheet({
  title,
  entry,
  isVoided = false,
  linkAction,
  voidAction,
  onClose,
  children,
}: EntrySheetProps): ReactNode {
  const { member, getNow, getMemberName } = useShop();
  const isVoidable = voidAction !== undefined && !isVoided;
  const isVoidAllowed = canVoidEntry(member, entry, getNow());

  function runAction(action: EntryAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isVoided && <Banner tone="neutral" icon={Undo} message={t('accounts.entry.voidedNotice')} />}
      <Card gap="sm">
        {children}
        <Divider />
        <ValueRow label={t('accounts.entry.date')} value={formatDateTime(entry.at)} />
        <ValueRow label={t('accounts.entry.addedBy')} value={getMemberName(entry.memberId)} />
        {entry.note ? <ValueRow label={t('common.note')} value={entry.note} /> : null}
      </Card>
      {linkAction && (
        <Button
          variant="secondary"
          label={linkAction.label}
          onPress={() => runAction(linkAction)}
        />
      )}
      {isVoidable && isVoidAllowed && (
        <Button
          variant="danger"
          icon={Undo}
          label={voidAction.label}
          onPress={() => runAction(voidAction)}
          isWriteAction
        />
      )}
      {isVoidable && !isVoidAllowed && (
        <Text variant="metadata" align="center">
          {formatError('void_not_allowed')}
        </Text>
      )}
    </Sheet>
  );
}
