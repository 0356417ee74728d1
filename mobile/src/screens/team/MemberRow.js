import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import ListRow from '../../components/lists/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { ROLE_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { selectOpenOrders } from '../../store/recordSelectors';
import { selectUserId } from '../../store/sessionSelectors';
import { formatCount } from '../../utils/numberFormat';

const ROLE_TONES = { owner: 'dark', manager: 'purple', staff: 'info' };

export default function MemberRow({ member, onPress }) {
  const { userId, displayName, email, role } = member;
  const isSelf = useSelector(selectUserId) === userId;
  const orderCount = useSelector(selectOpenOrders).filter((order) => order.assignedTo === userId).length;

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={isSelf ? `${displayName} (you)` : displayName}
      onPress={onPress}
    >
      <Text variant="small" color="secondaryText" numberOfLines={1}>
        {email}
      </Text>
      <Row style={styles.details}>
        <Pill label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />
        <Text variant="small" color="secondaryText">
          {orderCount > 0 ? formatCount(orderCount, 'open order') : 'No open orders'}
        </Text>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexWrap: 'wrap', marginTop: SPACING.xs },
});
