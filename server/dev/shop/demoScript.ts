import {
  addShopDays,
  getDayStart,
  priceLines,
  sumLineAmounts,
  toKurus,
  toQuantity,
  toShopDay,
  type Instant,
  type LineInput,
  type MutationDraft,
  type MutationInput,
  type Role,
  type ShopDay,
} from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import {
  createDemoBarcode,
  DEMO_ACCESSORIES,
  DEMO_PARTS,
  DEMO_REPAIRS,
  type DemoRepair,
} from './demoCatalog.js';

/** The mutations that one member saves at one time. */
export interface DemoStep {
  role: Role;
  occurredAt: Instant;
  drafts: MutationDraft[];
}

export type DemoCustomer = DemoRepair & { customerId: string; deviceId: string };

const HOUR_MS = 3_600_000;
const CLOSING_HOUR = 19;

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

export function getGrossTotal(lines: LineInput[]): number {
  return sumLineAmounts(priceLines(lines)).gross;
}

/** Collects the steps of a demo shop's history, and holds the ids that they share. */
export class DemoScript {
  readonly steps: DemoStep[] = [];
  readonly deliveredOrderIdByDevice = new Map<string, string>();
  readonly customers: DemoCustomer[] = DEMO_REPAIRS.map((repair) => ({
    ...repair,
    customerId: createId(),
    deviceId: createId(),
  }));
  readonly stockItems: MutationInput<'createStockItem'>[] = [
    ...DEMO_ACCESSORIES,
    ...DEMO_PARTS,
  ].map(([name, buyPrice, sellPrice, qty, minQty], index) => ({
    id: createId(),
    name,
    barcode: createDemoBarcode(index),
    buyPrice: toKurus(buyPrice),
    sellPrice: toKurus(sellPrice),
    vatRate: 20,
    qty: toQuantity(qty),
    minQty: toQuantity(minQty),
  }));

  constructor(
    private readonly now: Instant,
    readonly memberIds: Record<Role, string>,
  ) {}

  getDay(daysAgo: number): ShopDay {
    return addShopDays(toShopDay(this.now), -daysAgo);
  }

  /** Before closing time, today's hours are scaled into the part of the day that has passed. */
  addStep(role: Role, daysAgo: number, hour: number, ...drafts: MutationDraft[]): void {
    const dayStartMs = Date.parse(getDayStart(this.getDay(daysAgo)));
    const scale = Math.min((Date.parse(this.now) - dayStartMs) / (CLOSING_HOUR * HOUR_MS), 1);
    const occurredAt = new Date(dayStartMs + hour * HOUR_MS * scale).toISOString();
    this.steps.push({ role, occurredAt, drafts });
  }

  getStockItem(name: string): MutationInput<'createStockItem'> {
    const item = this.stockItems.find((stockItem) => stockItem.name === name);
    if (!item) throw new RangeError(`name ${name} is not a demo stock item`);
    return item;
  }

  createPartLine(name: string, unitCount = 1): LineInput {
    const { id, sellPrice, buyPrice, vatRate } = this.getStockItem(name);
    return {
      id: createId(),
      kind: 'part',
      stockItemId: id,
      description: name,
      qty: toQuantity(unitCount),
      unitPrice: sellPrice,
      unitCost: buyPrice,
      vatRate,
    };
  }
}
