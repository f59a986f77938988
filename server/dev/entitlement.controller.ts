import { Body, Controller, Put } from '@nestjs/common';
import { ENTITLEMENT_STATUSES, requireRecord, TRIAL_DAY_COUNT } from '@tezgah/domain';
import { addMonths, subDays } from 'date-fns';
import { z } from 'zod';
import { Access } from '../src/auth/access.decorator.js';
import { Database } from '../src/database/database.js';
import { idSchema } from '../src/http/fields.dto.js';
import { writeRecords } from '../src/records/writeRecords.js';

const entitlementRequestSchema = z.object({
  businessId: idSchema,
  status: z.enum(ENTITLEMENT_STATUSES),
  monthCount: z.int().default(1),
});

/** Gives a business any entitlement on demand, for the app's fake `Billing`. */
@Controller('dev/entitlement')
export class DevEntitlementController {
  constructor(private readonly database: Database) {}

  @Put()
  @Access('public')
  setEntitlement(
    @Body({ schema: entitlementRequestSchema }) body: z.infer<typeof entitlementRequestSchema>,
  ): Promise<void> {
    const { businessId, status, monthCount } = body;
    const now = new Date();
    const dates = {
      trialStart: subDays(now, status === 'trial' ? 0 : TRIAL_DAY_COUNT + 1).toISOString(),
      subscriptionEnd: status === 'active' ? addMonths(now, monthCount).toISOString() : null,
    };
    return this.database.orm.transaction((transaction) =>
      writeRecords(transaction, businessId, async (store) => {
        store.put('businesses', {
          ...(await requireRecord(store, 'businesses', businessId)),
          ...dates,
        });
      }),
    );
  }
}
