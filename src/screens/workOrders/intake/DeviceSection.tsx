import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipSelector } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatShortDeviceName } from '../../../i18n/format';
import { getDeviceIcon } from '../../devices/device.view';
import { DeviceFields } from '../../devices/form/DeviceFields';
import type { IntakeFormValues } from './intake.model';
import { NEW_RECORD } from './intakeSelection.model';
import type { IntakeSelection } from './useIntakeSelection';

export function DeviceSection({ selection }: { selection: IntakeSelection }): ReactNode {
  const { customerSelection, devices, deviceSelection, selectDevice } = selection;
  const { error } = useController<IntakeFormValues>({ name: 'deviceSelection' }).fieldState;
  if (customerSelection === null) return null;

  const deviceOptions = devices.map((device) => ({
    value: device.id,
    label: formatShortDeviceName(device),
    icon: getDeviceIcon(device.type),
  }));
  return (
    <>
      {devices.length > 0 && (
        <ChipSelector
          label={t('devices.device')}
          options={[
            ...deviceOptions,
            { value: NEW_RECORD, label: t('devices.form.createTitle'), icon: Plus },
          ]}
          value={deviceSelection}
          onChange={selectDevice}
          error={error?.message}
          isWrapping
        />
      )}
      {deviceSelection === NEW_RECORD && <DeviceFields />}
    </>
  );
}
