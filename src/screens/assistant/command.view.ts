import type { ShopDay } from '@tezgah/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { BadgeProps, IconSource } from '../../components/common';
import type { RecordCardView } from '../../components/list';
import type { VoiceCommand } from '../../database/queries/voiceCommand.queries';
import { t } from '../../i18n';
import { formatAmount, formatRelativeDay, formatTime, joinParts } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';

export const APPEARANCE_BY_INTENT: Record<
  VoiceCommand['intent'],
  { icon: IconSource; tone: Tone }
> = {
  new_work_order: { icon: Wrench, tone: 'accent' },
  new_sale: { icon: ShoppingBag, tone: 'accent' },
  new_customer: { icon: UserPlus, tone: 'info' },
  cash_entry: { icon: Wallet, tone: 'success' },
  report_query: { icon: TrendingUp, tone: 'purple' },
  unknown: { icon: AudioLines, tone: 'neutral' },
};

const TONE_BY_STATUS: Record<VoiceCommand['status'], Tone> = {
  queued: 'warning',
  parsed: 'info',
  confirmed: 'success',
  discarded: 'neutral',
};

function getStatusBadge({ intent, status }: VoiceCommand): BadgeProps {
  const isAnswered = intent === 'report_query' && status === 'confirmed';
  return {
    label: t(`assistant.statuses.${isAnswered ? 'answered' : status}`),
    tone: TONE_BY_STATUS[status],
  };
}

/** Words a spoken estimate and due date, whose inputs lie too far down the intake form to be seen. */
export function formatSpokenTerms({ intent, fields }: VoiceCommand, today: ShopDay): string {
  if (intent !== 'new_work_order') return '';
  const { estimate, dueDate } = fields;
  return joinParts(
    estimate !== undefined &&
      t('assistant.transcript.estimate', { amount: formatAmount(estimate) }),
    dueDate && t('assistant.transcript.dueDate', { day: formatRelativeDay(dueDate, today) }),
  );
}

export function toCommandCardView(command: VoiceCommand): RecordCardView {
  const { transcript, intent, at } = command;
  return {
    title: transcript || t('assistant.history.recording'),
    metadata: joinParts(formatTime(at), intent !== 'unknown' && t(`assistant.intents.${intent}`)),
    badge: getStatusBadge(command),
  };
}
