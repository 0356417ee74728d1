import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING, TONES } from '../constants/theme';
import { useCompany, usePermission } from '../hooks/useCompany';
import { useNow } from '../hooks/useNow';
import Notice from './Notice';
import { getPlanBanner } from './planBanners';

/** The strip on drawer screens that welcomes a new company, counts down the grace period, or explains read-only. */
export default function PlanBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const company = useCompany();
  const isOwner = usePermission('managePlan');
  const banner = getPlanBanner({ company, isOwner }, useNow());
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
