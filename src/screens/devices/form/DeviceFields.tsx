import { DEVICE_TYPES } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Row } from '../../../components/common';
import { ChipField, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatDeviceType } from '../../../i18n/format';
import { getDeviceIcon } from '../device.view';
import type { DeviceFormValues } from './deviceForm.model';

/** The inputs for the `device` of the form in the enclosing `FormProvider`. */
export function DeviceFields(): ReactNode {
  const { control } = useFormContext<{ device: DeviceFormValues }>();
  const typeOptions = DEVICE_TYPES.map((type) => ({
    value: type,
    label: formatDeviceType(type),
    icon: getDeviceIcon(type),
  }));
  return (
    <>
      <ChipField
        control={control}
        name="device.type"
        label={t('devices.form.type')}
        options={typeOptions}
      />
      <Row gap="md" align="flex-start">
        <TextField
          control={control}
          name="device.brand"
          label={t('devices.form.brand')}
          autoCapitalize="words"
          autoCorrect={false}
          isFlexible
        />
        <TextField
          control={control}
          name="device.model"
          label={t('devices.form.model')}
          autoCapitalize="words"
          autoCorrect={false}
          isFlexible
        />
      </Row>
      <TextField
        control={control}
        name="device.serial"
        label={t('devices.form.serial')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
