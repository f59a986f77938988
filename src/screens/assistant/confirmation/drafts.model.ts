import { toPartLine, type Device, type StockItem } from '@tezgah/domain';
import { matchesName, SIMILARITY } from '../../../database/search/spokenWords';
import { joinParts, toUpperCase } from '../../../i18n/format';
import type { CashEntryDraft } from '../../cash/entry/cashEntryForm.model';
import type { SaleDraft } from '../../sales/form/saleForm.model';
import type { IntakeDraft } from '../../workOrders/intake/intake.model';
import type { CommandFields } from '../command.model';

type WorkOrderFields = CommandFields<'new_work_order'>;

function capitalizeText(text: string | undefined): string | undefined {
  return text && toUpperCase(text.charAt(0)) + text.slice(1);
}

function matchesDevice({ deviceType, brand, model }: WorkOrderFields, device: Device): boolean {
  const storedName = `${device.brand} ${device.model}`;
  // The parser derives the brand from the model, and the shop may have stored only the model.
  const spokenName = model && !device.brand ? model : [brand, model].join(' ');
  return (
    (!deviceType || deviceType === device.type) &&
    matchesName(spokenName, storedName, SIMILARITY.approximate)
  );
}

/** With neither an id nor a new device in its draft, the form offers the customer's devices. */
function toDeviceDraft(fields: WorkOrderFields, devices: Device[]): IntakeDraft {
  const { deviceType: type, brand, model } = fields;
  if (!type && !brand && !model) return {};
  const [match, ...otherMatches] = devices.filter((device) => matchesDevice(fields, device));
  if (!match) return { device: { type, brand, model } };
  return otherMatches.length === 0 ? { deviceId: match.id } : {};
}

/** `customerId` is null for a new customer, who has no `devices`. */
export function toIntakeDraft(
  fields: WorkOrderFields,
  customerId: string | null,
  devices: Device[],
): IntakeDraft {
  return {
    ...(customerId ? { customerId } : { name: fields.customerName, phone: fields.phone }),
    ...toDeviceDraft(fields, devices),
    fault: capitalizeText(fields.fault),
    accessories: capitalizeText(fields.accessories),
    estimate: fields.estimate,
    dueDate: fields.dueDate,
  };
}

/** `stockItems` has an entry for each spoken item; null is one that the user chose to leave out. */
export function toSaleDraft(
  { items = [], payMethod }: CommandFields<'new_sale'>,
  customerId: string | null,
  stockItems: (StockItem | null)[],
): SaleDraft {
  const lines = items.flatMap(({ qty }, index) => {
    const stockItem = stockItems[index];
    return stockItem ? [toPartLine(stockItem, qty)] : [];
  });
  return { customerId, lines, payMethod };
}

/** A payer who is not a customer is kept in the note. */
export function toCashEntryDraft(fields: CommandFields<'cash_entry'>): CashEntryDraft {
  const { customerName, amount, method, note } = fields;
  return {
    direction: fields.direction ?? (customerName ? 'in' : 'out'),
    amount,
    method,
    note: joinParts(customerName, capitalizeText(note)),
  };
}
