import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../routes';
import { CashEntryForm } from './CashEntryForm';

export function CashEntryFormScreen({
  navigation,
  route,
}: ScreenProps<'CashEntryForm'>): ReactNode {
  return <CashEntryForm draft={route.params} onSaved={() => navigation.goBack()} />;
}
