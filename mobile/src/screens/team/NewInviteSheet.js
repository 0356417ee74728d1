import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { createInvite } from '../../actions/teamActions';
import Button from '../../components/Button';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import UpgradeSheet from '../plan/UpgradeSheet';
import RoleField from './RoleField';

/** Closes with the created invite. */
export default function NewInviteSheet({ onClose }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const [role, setRole] = useState('staff');

  const [handleCreate, isCreating] = useAction(async () => {
    try {
      onClose(await dispatch(createInvite(role)));
    } catch (error) {
      if (error.code !== 'limit') {
        throw error;
      }
      await openOverlay(UpgradeSheet, { limit: error.details.limit });
    }
  });

  return (
    <Sheet
      title="Invite someone"
      onClose={onClose}
      footer={
        <Button isLoading={isCreating} onPress={handleCreate}>
          Create code
        </Button>
      }
    >
      <Text color="secondaryText">Choose their role. You can change it later.</Text>
      <RoleField value={role} onChange={setRole} />
    </Sheet>
  );
}
