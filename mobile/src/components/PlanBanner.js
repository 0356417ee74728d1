import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING, TONES } from '../constants/theme';
import { usePermission } from '../hooks/useCompany';
import Notice from './Notice';
import { usePlanBanner } from './usePlanBanner';

/** The strip on drawer screens that welcomes a new company, counts down the grace period, or explains read-only. */
export default function PlanBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const isOwner = usePermission('managePlan');
  const banner = usePlanBanner();
  if (!banner) {
    return null;
  }
  const { tone, icon, message, actionLabel } = banner;
  const canOpenPlan = isOwner && route.name !== 'Plan';

  return (
    <View style={[styles.strip, { backgroundColor: TONES[tone].backgroundColor }]}>
      <Notice
        tone={tone}
        icon={icon}
        action={canOpenPlan && { label: actionLabel, onPress: () => navigation.navigate('Plan') }}
      >
        {message}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.xs },
});
