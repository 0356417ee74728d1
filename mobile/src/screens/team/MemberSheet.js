import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { changeMemberRole, removeMember } from '../../actions/teamActions';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { ROLE_LABELS } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectUserId } from '../../store/sessionSelectors';
import { showToast } from '../../utils/toast';
import RoleField from './RoleField';
import { useLeaveTeam } from './useLeaveTeam';

const INVITES_WARNING = 'Unused invite codes stop working, because managers can see them.';

function buildRemovalPrompt(member) {
  const consequence = 'They lose access at once, and their open orders become unassigned.';
  return {
    title: `Remove ${member.displayName}?`,
    message: member.role === 'manager' ? `${consequence} ${INVITES_WARNING}` : consequence,
    confirmLabel: 'Remove member',
  };
}

/** Changes the role of `member`, or removes them. */
export default function MemberSheet({ member, onClose }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const isSelf = useSelector(selectUserId) === member.userId;
  const [role, setRole] = useState(member.role);

  const [handleChangeRole, isChangingRole] = useWriteAction(async () => {
    await dispatch(changeMemberRole(member, role));
    onClose();
    showToast(`${member.displayName} is now a ${ROLE_LABELS[role].toLowerCase()}.`);
  });
  const [handleLeave, isLeaving] = useLeaveTeam();
  const [handleRemove, isRemoving] = useAction(async () => {
    if (await askConfirmation(buildRemovalPrompt(member))) {
      await dispatch(removeMember(member));
      onClose();
      showToast(`${member.displayName} is no longer on the team.`);
    }
  });

  return (
    <Sheet
      title={member.displayName}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" isLoading={isLeaving || isRemoving} onPress={isSelf ? handleLeave : handleRemove}>
            {isSelf ? 'Leave' : 'Remove'}
          </Button>
          <Button disabled={role === member.role} isLoading={isChangingRole} onPress={handleChangeRole}>
            Change role
          </Button>
        </Columns>
      }
    >
      <Text color="secondaryText" selectable>
        {member.email}
      </Text>
      <RoleField value={role} onChange={setRole} />
      {member.role === 'manager' && role === 'staff' && <Notice>{INVITES_WARNING}</Notice>}
    </Sheet>
  );
}
