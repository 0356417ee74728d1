import { getEffectivePlan, PLAN_LIMITS } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import DrawerScreen from '../../components/DrawerScreen';
import ScrollContent from '../../components/ScrollContent';
import { useOverlay } from '../../context/OverlayContext';
import { useCompany } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectActiveMembers, selectIsOffline } from '../../store/sessionSelectors';
import { joinDetails } from '../../utils/textFormat';
import UpgradeSheet from '../plan/UpgradeSheet';
import InvitesCard from './InvitesCard';
import InviteSheet from './InviteSheet';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';
import NewInviteSheet from './NewInviteSheet';
import { usePendingInvites } from './usePendingInvites';

function sortByRole(members) {
  return ['owner', 'manager', 'staff'].flatMap((role) => members.filter((member) => member.role === role));
}

export default function TeamScreen() {
  const openOverlay = useOverlay();
  const members = useSelector(selectActiveMembers);
  const isOffline = useSelector(selectIsOffline);
  const plan = getEffectivePlan(useCompany(), useNow());
  const memberLimit = PLAN_LIMITS[plan].members;
  const { invites, error, refreshInvites } = usePendingInvites();

  async function openInvite(invite) {
    await openOverlay(InviteSheet, { invite });
    refreshInvites();
  }

  const [handleInvite] = useWriteAction(async () => {
    const isFull = plan !== 'none' && members.length >= memberLimit;
    if (isFull && !(await openOverlay(UpgradeSheet, { limit: 'members' }))) {
      return;
    }
    const invite = await openOverlay(NewInviteSheet);
    if (invite) {
      await openInvite(invite);
    }
  });

  return (
    <DrawerScreen
      title="Team"
      footer={
        <Button icon="account-plus-outline" disabled={isOffline} onPress={handleInvite}>
          {isOffline ? 'Connect to invite' : 'Invite someone'}
        </Button>
      }
    >
      <ScrollContent canRefresh onRefresh={refreshInvites}>
        <Card
          title={joinDetails('Members', plan !== 'none' && `${members.length} of ${memberLimit}`)}
          icon="account-group-outline"
          isList
        >
          {sortByRole(members).map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={member.role === 'owner' ? undefined : () => openOverlay(MemberSheet, { member })}
            />
          ))}
        </Card>
        <InvitesCard invites={invites} error={error} onOpen={openInvite} />
      </ScrollContent>
    </DrawerScreen>
  );
}
