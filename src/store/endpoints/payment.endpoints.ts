import {
  countCustomerPayments,
  listCustomerPayments,
} from '../../database/queries/payment.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const { useCustomerPaymentsInfiniteQuery, useCustomerPaymentCountQuery } =
  dataApi.injectEndpoints({
    endpoints: (build) => ({
      customerPayments: build.infiniteQuery(
        definePagedQuery(listCustomerPayments, ['payments', 'sales', 'workOrders']),
      ),
      customerPaymentCount: build.query(defineQuery(countCustomerPayments, ['payments'])),
    }),
  });
