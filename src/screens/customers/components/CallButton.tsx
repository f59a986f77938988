import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { useAction } from '../../../components/feedback';
import { t } from '../../../i18n';
import { usePlatform } from '../../../platform/adapters';

export function CallButton({ phone }: { phone: string }): ReactNode {
  const { links } = usePlatform();
  const [callCustomer] = useAction(() => links.openUrl(`tel:${phone}`));
  return <IconButton icon={Phone} label={t('customers.call')} onPress={callCustomer} />;
}
