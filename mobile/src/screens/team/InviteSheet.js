import { Share, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { revokeInvite } from '../../actions/teamActions';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { ROLE_LABELS } from '../../constants/labels';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { formatDayAndTime, formatShortDate } from '../../utils/dateFormat';

const REVOKE_PROMPT = {
  title: 'Revoke this invite?',
  message: 'No one can join with this code afterwards.',
  confirmLabel: 'Revoke invite',
};

function buildInviteMessage({ code, role, expiresAt }, company) {
  return [
    `Join ${company.name} on Hoistbook as a ${ROLE_LABELS[role].toLowerCase()}.`,
    `Install the app, sign in with your email, and enter the invite code ${code}.`,
    `It works once, and expires ${formatShortDate(expiresAt)}.`,
  ].join(' ');
}

export default function InviteSheet({ invite, onClose }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const company = useCompany();

  const [handleShare] = useAction(() => Share.share({ message: buildInviteMessage(invite, company) }));
  const [handleRevoke, isRevoking] = useAction(async () => {
    if (await askConfirmation(REVOKE_PROMPT)) {
      await dispatch(revokeInvite(invite));
      onClose();
    }
  });

  return (
    <Sheet
      title={`${ROLE_LABELS[invite.role]} invite`}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" isLoading={isRevoking} onPress={handleRevoke}>
            Revoke
          </Button>
          <Button icon="share-variant-outline" onPress={handleShare}>
            Share code
          </Button>
        </Columns>
      }
    >
      <View style={styles.codeBox}>
        <Text variant="display" selectable aria-label={[...invite.code].join(' ')} style={styles.code}>
          {invite.code}
        </Text>
        <Text variant="small" color="secondaryText">
          Expires {formatDayAndTime(invite.expiresAt)}
        </Text>
      </View>
      <Text color="secondaryText">
        They sign in to Hoistbook on their own phone and enter this code. It works for one person.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: COLORS.page,
  },
  code: { letterSpacing: 6 },
});
