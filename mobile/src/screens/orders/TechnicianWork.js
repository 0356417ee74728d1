import { getApprovalStates, listApprovedWork } from '@hoistbook/domain';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { RADII, SPACING, TONES } from '../../constants/theme';
import { joinDetails } from '../../utils/textFormat';
import { listWaitingWork } from './waitingWork';
import WorkListCard from './WorkListCard';

function WaitingWorkNotice({ groups }) {
  return (
    <View style={styles.notice}>
      {groups.map(({ title, names }) => (
        <View key={title} accessible style={styles.group}>
          <Row>
            <Icon name="hand-back-right-outline" size={20} style={styles.noticeText} />
            <Text variant="heading" style={[styles.noticeText, styles.title]}>
              {title}
            </Text>
          </Row>
          <Text style={styles.noticeText}>{joinDetails(...names)}</Text>
        </View>
      ))}
    </View>
  );
}

/** What a technician may do on an open order, and what must wait. */
export default function TechnicianWork({ order }) {
  const states = getApprovalStates(order);
  const unquotedLines = order.lines.filter((line) => states.get(line.id) === 'unquoted' && !line.isShopSupplies);
  const approvedLines = listApprovedWork(order);
  const waitingGroups = listWaitingWork(order);

  return (
    <>
      {unquotedLines.length > 0 && <WorkListCard title="Planned work" icon="wrench-outline" lines={unquotedLines} />}
      {approvedLines.length > 0 && (
        <WorkListCard title="Approved work" icon="check-decagram-outline" lines={approvedLines} />
      )}
      {waitingGroups.length > 0 && <WaitingWorkNotice groups={waitingGroups} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: TONES.warning.backgroundColor,
  },
  group: { gap: SPACING.xs },
  noticeText: { color: TONES.warning.color },
  title: { flex: 1 },
});
