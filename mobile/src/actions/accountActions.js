import { selectMemberships } from '../store/accountSelectors';
import { selectUser } from '../store/sessionSelectors';
import { applyAccount } from '../sync/account';
import { sendRequest } from '../sync/directRequests';
import { synchronizeRecords } from '../sync/synchronizeRecords';
import { signOut } from './sessionActions';

export function renameUser(displayName) {
  return async (dispatch) => {
    const account = await dispatch(sendRequest({ method: 'PATCH', url: '/account', data: { displayName } }));
    await dispatch(applyAccount(account));
    dispatch(synchronizeRecords());
  };
}

/** Opens another of the user's companies from the phone's storage, without the network. */
export function switchCompany(companyId) {
  return (dispatch, getState) =>
    dispatch(applyAccount({ user: selectUser(getState()), memberships: selectMemberships(getState()) }, companyId));
}

/** Deletes the account on the server, and then all of its data on this phone. */
export function deleteAccount(data) {
  return async (dispatch, getState) => {
    // Proves that the session is valid, so that its end during the next request means that the deletion succeeded.
    const { user } = await dispatch(sendRequest({ url: '/account' }));
    try {
      await dispatch(sendRequest({ method: 'DELETE', url: '/account', data }));
    } catch (error) {
      if (selectUser(getState())) {
        throw error;
      }
    }
    await dispatch(signOut(user.id));
  };
}
