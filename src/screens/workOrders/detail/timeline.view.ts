import type { Instant, WorkOrderEvent, WorkOrderNote } from '@tezgah/domain';
import type {
  WorkOrderAggregate,
  WorkOrderPayment,
} from '../../../database/queries/workOrderDetail.queries';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import type { Tone } from '../../../theme/tokens';
import { TONE_BY_STATUS } from '../workOrder.view';

export interface TimelineEntry {
  id: string;
  text: string;
  tone: Tone;
  at: Instant;
  memberId: string;
}

type GetMemberName = (memberId: string) => string;

function formatEvent(event: WorkOrderEvent, getMemberName: GetMemberName): string {
  const { kind, status, assignedMemberId } = event;
  if (kind === 'edited') return t('workOrders.timeline.edited');
  if (kind !== 'assigned') return t(`workOrders.timeline.statuses.${status}`);
  return assignedMemberId
    ? t('workOrders.timeline.assigned', { name: getMemberName(assignedMemberId) })
    : t('workOrders.timeline.unassigned');
}

function toEventEntry(event: WorkOrderEvent, getMemberName: GetMemberName): TimelineEntry {
  const { id, kind, status, at, memberId } = event;
  const tone = kind === 'status_changed' ? TONE_BY_STATUS[status] : 'neutral';
  return { id, text: formatEvent(event, getMemberName), tone, at, memberId };
}

function toNoteEntry({ id, text, at, memberId }: WorkOrderNote): TimelineEntry {
  return { id, text, tone: 'neutral', at, memberId };
}

function toPaymentEntries(payment: WorkOrderPayment): TimelineEntry[] {
  const { id, kind, at, memberId, voidedAt, voidedBy } = payment;
  const amount = formatAmount(payment.amount);
  const text = t(`workOrders.timeline.recorded.${kind}`, { amount });
  const entries: TimelineEntry[] = [{ id, text, tone: 'accent', at, memberId }];
  if (voidedAt && voidedBy) {
    entries.push({
      id: `${id}-void`,
      text: t(`workOrders.timeline.voided.${kind}`, { amount }),
      tone: 'danger',
      at: voidedAt,
      memberId: voidedBy,
    });
  }
  return entries;
}

/** Returns who did what, newest first. */
export function toTimeline(
  { events, notes, payments }: Pick<WorkOrderAggregate, 'events' | 'notes' | 'payments'>,
  getMemberName: GetMemberName,
): TimelineEntry[] {
  const toEntry = (event: WorkOrderEvent): TimelineEntry => toEventEntry(event, getMemberName);
  // Records of one save can share their time; the stable sort then keeps this causal order.
  const entries = [
    ...events.filter(({ kind }) => kind === 'created').map(toEntry),
    ...payments.flatMap(toPaymentEntries),
    ...notes.map(toNoteEntry),
    ...events.filter(({ kind }) => kind !== 'created').map(toEntry),
  ];
  return entries.sort((left, right) => Date.parse(left.at) - Date.parse(right.at)).reverse();
}
