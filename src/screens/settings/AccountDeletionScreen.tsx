import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import UserX from 'lucide-react-native/icons/user-x';
import { use, type ReactNode } from 'react';
import { Button, Card, CardHeader, Text } from '../../components/common';
import { Banner, EmptyState } from '../../components/feedback';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { ShopContext } from '../../store/shopContext';
import { useSyncView } from '../sync/useSyncView';
import { CodeConfirmedScreen } from './components/CodeConfirmedScreen';
import { useAccountDeletionForm } from './form/useAccountDeletionForm';

function OwnerIntroduction({
  businessName,
  onExport,
}: {
  businessName: string;
  onExport: () => void;
}): ReactNode {
  return (
    <>
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message={t('settings.deletion.ownerWarning', { businessName })}
      />
      <Card>
        <CardHeader icon={Upload} title={t('settings.deletion.exportTitle')} />
        <Text color="textSecondary">{t('settings.deletion.exportMessage')}</Text>
        <Button variant="secondary" label={t('settings.export')} onPress={onExport} />
      </Card>
      <Card>
        <CardHeader icon={FileText} title={t('settings.deletion.invoicesTitle')} />
        <Text color="textSecondary">{t('settings.deletion.invoicesMessage')}</Text>
      </Card>
    </>
  );
}

function UnsentChangesWarning(): ReactNode {
  const { queueLength } = useSyncView();
  if (queueLength === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('settings.deletion.unsentWarning', { queueLength })}
    />
  );
}

/** It also opens from the setup, where the user has no shop. */
export function AccountDeletionScreen({ navigation }: ScreenProps<'AccountDeletion'>): ReactNode {
  const shop = use(ShopContext);
  const isOwner = shop?.member.role === 'owner';
  const introduction = isOwner ? (
    <OwnerIntroduction
      businessName={shop.business.name}
      onExport={() => navigation.navigate('Export')}
    />
  ) : (
    <>
      {shop && <UnsentChangesWarning />}
      <EmptyState
        icon={UserX}
        tone="danger"
        title={t('settings.deletion.userTitle')}
        message={t('settings.deletion.userMessage')}
      />
    </>
  );

  return (
    <CodeConfirmedScreen
      title={t('settings.deletion.title')}
      form={useAccountDeletionForm()}
      introduction={introduction}
      submitButton={{
        variant: 'danger',
        label: t(isOwner ? 'settings.deletion.confirmOwner' : 'settings.deletion.confirmUser'),
      }}
    />
  );
}
