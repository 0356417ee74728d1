// Changes to the team need a connection.

import { sendRequest } from '../sync/directRequests';
import { synchronizeRecords } from '../sync/synchronizeRecords';

export function fetchInvites() {
  return async (dispatch) => {
    const { invites } = await dispatch(sendRequest({ url: '/team' }));
    return invites;
  };
}

export function createInvite(role) {
  return sendRequest({ method: 'POST', url: '/team', data: { role } });
}

export function revokeInvite(invite) {
  return sendRequest({ method: 'DELETE', url: `/invites/${invite.id}` });
}

export function changeMemberRole(member, role) {
  return async (dispatch) => {
    await dispatch(sendRequest({ method: 'PATCH', url: `/team/${member.id}`, data: { role } }));
    await dispatch(synchronizeRecords());
  };
}

export function removeMember(member) {
  return async (dispatch) => {
    await dispatch(sendRequest({ method: 'DELETE', url: `/team/${member.id}` }));
    await dispatch(synchronizeRecords());
  };
}

/** Accepts an invite, and resolves to the membership. */
export function joinCompany({ data, idempotencyKey }) {
  return sendRequest({ method: 'POST', url: '/invites/accept', data, idempotencyKey });
}
