import { dataApi, defineServiceQuery } from '../dataApi';

/** These come from the server, so a screen reads them anew each time that it opens. */
const UNCACHED = { keepUnusedDataFor: 0 };

export const { useStaffQuery, useReceivedInvitationsQuery, usePlansQuery, useEntitlementQuery } =
  dataApi.injectEndpoints({
    endpoints: (build) => ({
      staff: build.query({
        ...UNCACHED,
        providesTags: ['members'],
        ...defineServiceQuery(({ api }) => api.request('get', '/staff', {})),
      }),
      receivedInvitations: build.query({
        ...UNCACHED,
        ...defineServiceQuery(({ api }) => api.request('get', '/invitations', {})),
      }),
      plans: build.query({
        ...UNCACHED,
        ...defineServiceQuery(({ billing }) => billing.getPlans()),
      }),
      entitlement: build.query({
        ...UNCACHED,
        providesTags: ['businesses'],
        ...defineServiceQuery(({ billing }) => billing.getEntitlement()),
      }),
    }),
  });
