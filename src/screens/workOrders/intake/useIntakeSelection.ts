import type { Customer, Device } from '@tezgah/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { QueryResult } from '../../../components/feedback';
import type { ValidatedForm } from '../../../components/forms';
import type { ReturningCustomer } from '../../../database/queries/workOrderIntake.queries';
import { formatPhone } from '../../../i18n/format';
import { useReturningCustomersQuery } from '../../../store/endpoints/workOrder.endpoints';
import type { IntakeDraft, IntakeFormValues } from './intake.model';
import {
  listSelectableDevices,
  NEW_RECORD,
  resolveChoice,
  toPhoneSearch,
} from './intakeSelection.model';

export interface IntakeSelection {
  /** The customers that the typed number finds. */
  matchesQuery: QueryResult<ReturningCustomer[]>;
  /** As `resolveChoice` returns it, like `deviceSelection`. */
  customerSelection: string | null;
  /** The selected customer's devices. */
  devices: Device[];
  deviceSelection: string | null;
  selectCustomer: (customer: Customer) => void;
  selectNewCustomer: () => void;
  selectDevice: (choice: string) => void;
}

/** Derives the order's customer and device from the typed number and the user's choices. */
export function useIntakeSelection(
  { control, setValue, clearErrors }: ValidatedForm<IntakeFormValues>,
  draft: IntakeDraft,
): IntakeSelection {
  const phone = useWatch({ control, name: 'customer.phone' });
  const [lastChoice, setLastChoice] = useState({ phone, customerId: draft.customerId ?? null });
  const [deviceChoice, setDeviceChoice] = useState(
    draft.deviceId ?? (draft.device ? NEW_RECORD : null),
  );
  // A choice of customer holds only for the number that it was made under.
  const customerId = lastChoice.phone === phone ? lastChoice.customerId : null;

  const matchesQuery = useReturningCustomersQuery({
    search: toPhoneSearch(phone),
    customerId,
  });
  const matches = matchesQuery.data;
  const customerSelection = matches ? resolveChoice(matches, customerId) : null;
  const customer = matches?.find(({ id }) => id === customerSelection);
  const devices = listSelectableDevices(customer?.devices ?? [], draft.deviceId);
  const deviceSelection = resolveChoice(devices, deviceChoice);

  useEffect(() => {
    setValue('customer.selection', customerSelection);
    clearErrors('customer');
  }, [customerSelection, setValue, clearErrors]);

  useEffect(() => {
    setValue('deviceSelection', deviceSelection);
    clearErrors('deviceSelection');
  }, [deviceSelection, setValue, clearErrors]);

  function selectCustomer(chosenCustomer: Customer): void {
    const chosenPhone = formatPhone(chosenCustomer.phone);
    setValue('customer.phone', chosenPhone, { shouldDirty: true });
    setValue('customer.name', '');
    setLastChoice({ phone: chosenPhone, customerId: chosenCustomer.id });
  }

  return {
    matchesQuery,
    customerSelection,
    devices,
    deviceSelection,
    selectCustomer,
    selectNewCustomer: () => setLastChoice({ phone, customerId: NEW_RECORD }),
    selectDevice: setDeviceChoice,
  };
}
