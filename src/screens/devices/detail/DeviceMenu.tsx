import { useNavigation } from '@react-navigation/native';
import type { Device } from '@tezgah/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatDeviceName } from '../../../i18n/format';
import { useRecordDeletion } from '../../useRecordDeletion';

interface DeviceMenuProps {
  device: Device;
  onEdit: () => void;
  onClose: () => void;
}

export function DeviceMenu({ device, onEdit, onClose }: DeviceMenuProps): ReactNode {
  const { id, customerId } = device;
  const name = formatDeviceName(device);
  const navigation = useNavigation();
  const deleteDevice = useRecordDeletion('devices', { id, name });

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          icon: Wrench,
          title: t('workOrders.add'),
          isWriteAction: true,
          onPress: () => navigation.navigate('WorkOrderIntake', { customerId, deviceId: id }),
        },
        { icon: Pencil, title: t('devices.form.editTitle'), isWriteAction: true, onPress: onEdit },
        !device.deleted && {
          icon: Trash,
          tone: 'danger',
          title: t('devices.deletion.action'),
          isWriteAction: true,
          onPress: deleteDevice,
        },
      ]}
    />
  );
}
