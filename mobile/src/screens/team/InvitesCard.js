import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import { ROLE_LABELS } from '../../constants/labels';
import { selectIsOffline } from '../../store/sessionSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';

function getEmptyMessage({ error, isOffline }) {
  if (isOffline) {
    return 'Connect to see pending invites.';
  }
  return error ? 'Couldn’t load the invites. Pull down to try again.' : null;
}

/** `invites` and `error` come from `usePendingInvites`. */
export default function InvitesCard({ invites, error, onOpen }) {
  const isOffline = useSelector(selectIsOffline);
  const emptyMessage = getEmptyMessage({ error, isOffline });
  const hasInvites = invites?.length > 0;
  if (!hasInvites && !emptyMessage) {
    return null;
  }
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
      {!hasInvites && <MessageRow>{emptyMessage}</MessageRow>}
    </Card>
  );
}
