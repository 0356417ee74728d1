import { removeUpload } from '../storage/uploadStorage';
import { selectMemberships } from '../store/accountSelectors';
import { selectUser } from '../store/sessionSelectors';
import { applyAccount, refreshAccount } from '../sync/account';
import { sendRequest } from '../sync/directRequests';
import { discardEntries } from '../sync/resolveEntries';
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

/** Sends the `request` that ends the user's membership in `companyId`, and deletes that company's data on this phone. */
function removeCompany(companyId, request) {
  return async (dispatch, getState) => {
    try {
      await dispatch(sendRequest({ ...request, companyId }));
    } catch (error) {
      // A repeat after a lost response finds the membership already ended.
      if (error.details?.reason !== 'not_member') {
        throw error;
      }
    }
    const isOfCompany = (item) => item.companyId === companyId;
    await dispatch(discardEntries(getState().outbox.filter(isOfCompany)));
    for (const upload of getState().uploads.filter(isOfCompany)) {
      await dispatch(removeUpload(upload));
    }
    const memberships = selectMemberships(getState()).filter((membership) => !isOfCompany(membership));
    await dispatch(applyAccount({ user: selectUser(getState()), memberships }));
  };
}

export function leaveCompany(companyId) {
  return async (dispatch) => {
    await dispatch(synchronizeRecords());
    await dispatch(removeCompany(companyId, { method: 'DELETE', url: '/team/me' }));
  };
}

export function deleteCompany(companyId, data) {
  return removeCompany(companyId, { method: 'DELETE', url: `/companies/${companyId}`, data });
}

/**
 * Deletes the account on the server, and then all of its data on this phone. Rejects with `companies_changed`, after
 * refreshing the memberships, when the user owns a company that `data.companyIds` lacks.
 */
export function deleteAccount(data) {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    try {
      await dispatch(sendRequest({ method: 'DELETE', url: '/account', data }));
    } catch (error) {
      if (error.code === 'companies_changed') {
        await dispatch(refreshAccount());
      }
      // A repeat after a lost response, or a concurrent request, finds the account already deleted.
      if (!getState().session.expiredSession?.isAccountDeleted) {
        throw error;
      }
    }
    await dispatch(signOut(user.id));
  };
}
