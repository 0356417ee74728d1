import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import { ROLE_LABELS } from '../../constants/labels';
import { selectIsOffline } from '../../store/sessionSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';

function getEmptyMessage({ invites, error, isOffline }) {
  if (isOffline) {
    return 'Connect to see pending invites.';
  }
  if (error) {
    return 'Couldn’t load the invites. Pull down to try again.';
  }
  return invites ? 'None right now. An invite stays here until its code is used.' : 'Loading…';
}

/** `invites` and `error` come from `usePendingInvites`. */
export default function InvitesCard({ invites, error, onOpen }) {
  const isOffline = useSelector(selectIsOffline);
  return (
    <Card title="Pending invites" icon="email-fast-outline" isList>
      {invites?.map((invite) => (
        <ListRow
          key={invite.id}
          icon="ticket-confirmation-outline"
          title={invite.code}
          subtitle={joinDetails(ROLE_LABELS[invite.role], `expires ${formatShortDate(invite.expiresAt)}`)}
          onPress={() => onOpen(invite)}
        />
      ))}
      {!invites?.length && <MessageRow>{getEmptyMessage({ invites, error, isOffline })}</MessageRow>}
    </Card>
  );
}
