import { ActivityIndicator, StyleSheet } from 'react-native';

import Notice from '../../components/Notice';
import { COLORS } from '../../constants/theme';
import { formatDayAndTime } from '../../utils/dateFormat';

/** Shows why the period's figures are missing or stale. `report` comes from `useReportSummary`. */
export default function SummaryStatus({ report: { summary, isOffline, hasFailed, refresh } }) {
  const ageText = summary && `These figures are from ${formatDayAndTime(summary.generatedAt)}.`;

  if (isOffline) {
    return (
      <Notice icon="cloud-off-outline">
        {summary ? `${ageText} Connect to update them.` : 'Connect to see the figures for this period.'}
      </Notice>
    );
  }
  if (hasFailed) {
    return (
      <Notice action={{ label: 'Retry', onPress: refresh }}>
        {summary ? `${ageText} Couldn’t update them.` : 'Couldn’t load the figures for this period.'}
      </Notice>
    );
  }
  return summary ? null : (
    <ActivityIndicator aria-label="Loading figures" color={COLORS.primary} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the tiles and the chart, which prevents a layout shift.
  spinner: { height: 400 },
});
