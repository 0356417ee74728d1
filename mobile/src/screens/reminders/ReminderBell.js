import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import { COLORS } from '../../constants/theme';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectPendingReminders } from '../../store/reminderSelectors';
import { isReminderDue } from './reminderTimes';

const MAX_BADGE_COUNT = 99;

/** The header button that opens the reminder list and counts the reminders that are due. */
export default function ReminderBell() {
  const navigation = useNavigation();
  const canManage = usePermission('manageReminders');
  const now = useNow();
  const dueCount = useSelector(selectPendingReminders).filter((reminder) => isReminderDue(reminder, now)).length;

  if (!canManage) {
    return null;
  }
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={`Reminders due: ${dueCount}`}
        onPress={() => navigation.navigate('Reminders')}
      />
      {dueCount > 0 && (
        <Badge size={18} allowFontScaling={false} aria-hidden style={styles.badge}>
          {dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '700',
    color: COLORS.primaryPressed,
    backgroundColor: COLORS.white,
    pointerEvents: 'none',
  },
});
