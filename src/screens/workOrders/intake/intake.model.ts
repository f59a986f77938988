import {
  encodeSignature,
  PAYMENT_METHODS,
  type Device,
  type MutationDraft,
  type WorkOrderDetails,
} from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  amountSchema,
  nameSchema,
  phoneSchema,
} from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { formatPhone } from '../../../i18n/format';
import { toPhotoBytes } from '../../../platform/photoUri';
import type { NewAttachment } from '../../attachments/attachment.model';
import { deviceFormSchema, toDeviceFormValues } from '../../devices/form/deviceForm.model';
import { toWorkOrderFormValues, workOrderFormSchema } from '../form/workOrderForm.model';
import { screenLockSchema } from '../screenLock/screenLock.model';
import { NEW_RECORD } from './intakeSelection.model';

/** The initial values of an intake. An id takes precedence over the fields of a new record. */
export interface IntakeDraft extends Partial<WorkOrderDetails> {
  customerId?: string;
  name?: string;
  phone?: string;
  deviceId?: string;
  device?: Partial<Pick<Device, 'type' | 'brand' | 'model' | 'serial'>>;
}

const newCustomerSchema = z.object({ phone: phoneSchema, name: nameSchema });

/** A stored record's id or `NEW_RECORD`; null while the user has to choose. */
function createSelectionSchema(getMessage: () => string): z.ZodType<string, string | null> {
  return z
    .string()
    .nullable()
    .pipe(z.string({ error: getMessage }));
}

/** `phone` and `name` are only a search while a stored customer is selected. */
const customerSchema = z
  .object({
    selection: createSelectionSchema(() => t('intake.customerRequired')),
    phone: z.string(),
    name: z.string(),
  })
  .transform(({ selection, ...contact }, context) => {
    if (selection !== NEW_RECORD) return { id: selection };
    const { data, error } = newCustomerSchema.safeParse(contact);
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    return data ?? z.NEVER;
  });

export const intakeSchema = workOrderFormSchema.extend({
  customer: customerSchema,
  deviceSelection: createSelectionSchema(() => t('intake.deviceRequired')),
  device: deviceFormSchema,
  deposit: allowEmpty(amountSchema),
  depositMethod: z.enum(PAYMENT_METHODS),
  /** It applies only while its device is the selected one. */
  warrantyOf: z.object({ id: z.string(), deviceId: z.string() }).nullable(),
  photos: z.array(z.object({ uri: z.string() })),
  screenLock: screenLockSchema.nullable(),
  signaturePath: z.string().nullable(),
});

export type IntakeFormValues = z.input<typeof intakeSchema>;

export function toIntakeFormValues(draft: IntakeDraft): IntakeFormValues {
  return {
    ...toWorkOrderFormValues(draft),
    customer: {
      selection: draft.customerId ?? NEW_RECORD,
      phone: formatPhone(draft.phone ?? ''),
      name: draft.name ?? '',
    },
    deviceSelection: draft.deviceId ?? NEW_RECORD,
    device: toDeviceFormValues(draft.device ?? {}),
    deposit: '',
    depositMethod: 'cash',
    warrantyOf: null,
    photos: [],
    screenLock: null,
    signaturePath: null,
  };
}

/** Returns the mutations that open the order, with whatever is new in the intake. */
export function toIntakeMutations(
  intake: z.output<typeof intakeSchema>,
  { workOrderId, trackingToken }: { workOrderId: string; trackingToken: string },
  createId: () => string,
): MutationDraft[] {
  const { customer, deviceSelection, device, deposit, depositMethod, warrantyOf } = intake;
  const { fault, accessories, estimate, dueDate, screenLock } = intake;
  const customerId = 'id' in customer ? customer.id : createId();
  const deviceId = deviceSelection === NEW_RECORD ? createId() : deviceSelection;
  const drafts: MutationDraft[] = [];

  if ('name' in customer) {
    drafts.push({ name: 'createCustomer', input: { ...customer, id: customerId } });
  }
  if (deviceSelection === NEW_RECORD) {
    drafts.push({ name: 'createDevice', input: { ...device, id: deviceId, customerId } });
  }
  drafts.push({
    name: 'createWorkOrder',
    input: {
      id: workOrderId,
      customerId,
      deviceId,
      fault,
      accessories,
      estimate,
      dueDate,
      trackingToken,
      warrantyOfId: warrantyOf?.deviceId === deviceId ? warrantyOf.id : null,
    },
  });
  if (screenLock) {
    drafts.push({ name: 'setScreenLock', input: { workOrderId, credential: screenLock } });
  }
  if (deposit) {
    drafts.push({
      name: 'recordPayment',
      input: { id: createId(), customerId, workOrderId, amount: deposit, method: depositMethod },
    });
  }
  return drafts;
}

export function toIntakeAttachments(
  { photos, signaturePath }: z.output<typeof intakeSchema>,
  workOrderId: string,
): NewAttachment[] {
  const attachments = photos.map(({ uri }): NewAttachment => ({
    workOrderId,
    kind: 'photo',
    bytes: toPhotoBytes(uri),
  }));
  if (signaturePath) {
    attachments.push({ workOrderId, kind: 'signature', bytes: encodeSignature(signaturePath) });
  }
  return attachments;
}
