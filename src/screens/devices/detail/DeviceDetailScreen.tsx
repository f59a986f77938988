import { useNavigation } from '@react-navigation/native';
import type { Device } from '@tezgah/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button, Card, IconButton, SectionTitle, ValueRow } from '../../../components/common';
import { QueryScreen, Screen, ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatDeviceName, formatDeviceType } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useCustomerQuery, useDeviceQuery } from '../../../store/endpoints/customer.endpoints';
import { WorkOrderHistory } from '../../workOrders/components/WorkOrderHistory';
import { DeviceFormSheet } from '../form/DeviceFormSheet';
import { DeviceMenu } from './DeviceMenu';

function DeviceDetail({ device }: { device: Device }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'form' | null>(null);
  const { data: customer } = useCustomerQuery(device.customerId);
  const orderSubject = { customerId: device.customerId, deviceId: device.id };
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen
      title={formatDeviceName(device)}
      subtitle={customer?.name}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => setSheet('menu')}
        />
      }
    >
      <WorkOrderHistory
        {...orderSubject}
        header={
          <>
            <Card gap="sm">
              <ValueRow label={t('devices.form.type')} value={formatDeviceType(device.type)} />
              {device.serial ? (
                <ValueRow label={t('devices.form.serial')} value={device.serial} />
              ) : null}
              {device.note ? <ValueRow label={t('common.note')} value={device.note} /> : null}
            </Card>
            <SectionTitle title={t('devices.history')} />
          </>
        }
      />
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('workOrders.add')}
          onPress={() => navigation.navigate('WorkOrderIntake', orderSubject)}
          isWriteAction
          isFlexible
        />
      </ScreenFooter>
      {sheet === 'menu' && (
        <DeviceMenu device={device} onEdit={() => setSheet('form')} onClose={closeSheet} />
      )}
      {sheet === 'form' && <DeviceFormSheet draft={device} onClose={closeSheet} />}
    </Screen>
  );
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>): ReactNode {
  return (
    <QueryScreen query={useDeviceQuery(route.params.id)} title={t('devices.device')}>
      {(device) => <DeviceDetail device={device} />}
    </QueryScreen>
  );
}
