import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { Button, Column, IconTile } from '../../../components/common';
import { EmptyState, QueryContent } from '../../../components/feedback';
import { ScreenContent } from '../../../components/layout';
import { RecordCard } from '../../../components/list';
import { t } from '../../../i18n';
import { formatDeviceName, formatDeviceType, joinParts } from '../../../i18n/format';
import { useCustomerDevicesQuery } from '../../../store/endpoints/customer.endpoints';
import { getDeviceIcon } from '../device.view';
import { DeviceFormSheet } from '../form/DeviceFormSheet';

/** A customer's devices, under `header`. */
export function DeviceList({
  customerId,
  header,
}: {
  customerId: string;
  header: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const devicesQuery = useCustomerDevicesQuery(customerId);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const addAction = {
    label: t('devices.add'),
    icon: Plus,
    isWriteAction: true,
    onPress: () => setIsFormOpen(true),
  };

  return (
    <ScreenContent>
      {header}
      <QueryContent query={devicesQuery}>
        {(devices) =>
          devices.length === 0 ? (
            <EmptyState
              icon={Smartphone}
              title={t('devices.empty.title')}
              message={t('devices.empty.message')}
              action={addAction}
            />
          ) : (
            <Column gap="sm">
              {devices.map((device) => (
                <RecordCard
                  key={device.id}
                  leading={<IconTile icon={getDeviceIcon(device.type)} />}
                  title={formatDeviceName(device)}
                  metadata={joinParts(formatDeviceType(device.type), device.serial)}
                  onPress={() => navigation.navigate('DeviceDetail', { id: device.id })}
                />
              ))}
              <Button variant="secondary" {...addAction} />
            </Column>
          )
        }
      </QueryContent>
      {isFormOpen && (
        <DeviceFormSheet draft={{ customerId }} onClose={() => setIsFormOpen(false)} />
      )}
    </ScreenContent>
  );
}
