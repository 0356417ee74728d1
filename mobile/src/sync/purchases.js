import { sendRequest } from './directRequests';
import { synchronize } from './synchronize';

/** Opens the store's purchase sheet, and has the server verify the result. Resolves to false when the user cancels. */
export function purchasePlan(productId) {
  return async (dispatch, getState, { services }) => {
    const purchase = await services.billing.purchase(productId);
    if (!purchase) {
      return false;
    }
    await dispatch(sendRequest({ method: 'POST', url: '/subscription/verify', data: purchase }));
    await dispatch(synchronize());
    return true;
  };
}
