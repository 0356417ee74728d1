import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useAmountFormat } from '../../hooks/useCompany';
import { findMemberName, selectMembers } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import { EVENT_DESCRIPTIONS } from './eventDescriptions';

const COLLAPSED_EVENT_COUNT = 4;

export default function TimelineCard({ order }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const members = useSelector(selectMembers);
  const formatAmount = useAmountFormat();
  const getMemberName = (userId) => findMemberName(members, userId);
  // A newer server can send event types that this version cannot describe.
  const events = order.events.filter((event) => event.eventType in EVENT_DESCRIPTIONS).reverse();
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  const action = events.length > COLLAPSED_EVENT_COUNT && {
    label: isExpanded ? 'Show less' : `Show all ${events.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  if (events.length === 0) {
    return null;
  }
  return (
    <Card title="Timeline" icon="timeline-clock-outline" action={action}>
      {visibleEvents.map((event, index) => (
        <View key={index} accessible style={styles.event}>
          <View style={styles.rail}>
            <View style={[styles.dot, index === 0 && styles.latestDot]} />
            {index < visibleEvents.length - 1 && <View style={styles.connector} />}
          </View>
          <Fill>
            <Text variant="small" numberOfLines={isExpanded ? undefined : 3}>
              {EVENT_DESCRIPTIONS[event.eventType](event.eventPayload, { formatAmount, getMemberName })}
            </Text>
            <Text variant="caption" color="secondaryText">
              {joinDetails(getMemberName(event.actorId), formatDayAndTime(event.createdAt))}
            </Text>
          </Fill>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: SPACING.sm },
  rail: { width: 22, alignItems: 'center' },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: RADII.round, backgroundColor: COLORS.outline },
  latestDot: { backgroundColor: COLORS.primary },
  connector: { flex: 1, width: 2, marginTop: 2, marginBottom: -11, backgroundColor: COLORS.border },
});
