// Each request resolves to the owner's subscription as `GET /subscription` returns it.

import { selectOwnerMemberships } from '../store/accountSelectors';
import { buildCacheKey, companyReceived } from '../store/cacheSlice';
import { selectCompanyId, selectUserId } from '../store/sessionSelectors';
import { updateCache } from '../sync/cacheUpdates';
import { sendRequest } from '../sync/directRequests';
import { synchronizeRecords } from '../sync/synchronizeRecords';

/** The server takes these requests only for a company that the user owns, which the open one may not be. */
function sendSubscriptionRequest(request) {
  return async (dispatch, getState) => {
    const state = getState();
    const ownedIds = selectOwnerMemberships(state).map((membership) => membership.companyId);
    const companyId = ownedIds.includes(selectCompanyId(state)) ? selectCompanyId(state) : ownedIds[0];
    const subscription = await dispatch(sendRequest({ ...request, companyId }));
    const cacheKey = buildCacheKey({ userId: selectUserId(state), companyId });
    await dispatch(updateCache(companyReceived({ cacheKey, company: subscription.company })));
    return subscription;
  };
}

export function fetchSubscription() {
  return sendSubscriptionRequest({ url: '/subscription' });
}

export function chooseBasicCompany(basicCompanyId) {
  return sendSubscriptionRequest({ method: 'PATCH', url: '/subscription', data: { basicCompanyId } });
}

export function verifyPurchase(purchase) {
  return async (dispatch) => {
    const subscription = await dispatch(
      sendSubscriptionRequest({ method: 'POST', url: '/subscription/verify', data: purchase }),
    );
    // Sends the writes that were refused while the company was read-only.
    dispatch(synchronizeRecords());
    return subscription;
  };
}
