import type { Device } from '@tezgah/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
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
  const name = formatDeviceName(device);
  const deleteDevice = useRecordDeletion('devices', { id: device.id, name });

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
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
