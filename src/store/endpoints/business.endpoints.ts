import { getShop } from '../../database/queries/business.queries';
import { dataApi, defineQuery } from '../dataApi';

export const { useShopQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({ shop: build.query(defineQuery(getShop, ['businesses', 'members'])) }),
});
