import { useNavigation, useRoute } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/feedback';
import { t } from '../../../i18n';

export function ReadOnlyBanner(): ReactNode {
  const navigation = useNavigation();
  if (useRoute().name === 'Subscription') return null;
  return (
    <Banner
      tone="danger"
      icon={Lock}
      message={t('subscription.readOnly')}
      action={{
        label: t('subscription.plans'),
        onPress: () => navigation.navigate('Subscription'),
      }}
    />
  );
}
