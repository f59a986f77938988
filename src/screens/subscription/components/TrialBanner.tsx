import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { Text } from '../../../components/common';
import { Banner } from '../../../components/feedback';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';

const RENEWAL_NOTICE_DAY_COUNT = 7;

/** Counts down the trial, and the last days of a subscription. */
export function TrialBanner(): ReactNode {
  const navigation = useNavigation();
  const { status, remainingDayCount } = useShop().entitlement;
  const isRenewalDue = status === 'active' && remainingDayCount <= RENEWAL_NOTICE_DAY_COUNT;
  if (status !== 'trial' && !isRenewalDue) return null;
  return (
    <Banner
      tone="accent"
      icon={Clock}
      message={
        <Trans
          i18nKey={isRenewalDue ? 'subscription.renewalRemaining' : 'subscription.trialRemaining'}
          values={{ dayCount: remainingDayCount }}
          components={{ bold: <Text weight="bold" /> }}
        />
      }
      action={{
        label: t('subscription.plans'),
        onPress: () => navigation.navigate('Subscription'),
      }}
    />
  );
}
