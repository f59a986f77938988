import { DomainError, KURUS_PER_LIRA, toShopDay } from '@tezgah/domain';
import { confirmOrder } from '../subscription/confirmOrder.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (executor) => {
  const reference = process.argv.slice(2).join('');
  if (!reference) throw new DomainError('invalid_input', 'usage: subscription:confirm REFERENCE');

  const { businessName, price, subscriptionEnd } = await confirmOrder(executor, reference);
  const lira = (price / KURUS_PER_LIRA).toFixed(2);
  return `Confirmed ${lira} TRY: ${businessName} is subscribed until ${toShopDay(subscriptionEnd)}.`;
});
