import ChipGroup from '@hoistbook/mobile/src/components/forms/ChipGroup';
import Text from '@hoistbook/mobile/src/components/Text';
import { ROLE_LABELS } from '@hoistbook/mobile/src/constants/labels';
import { COLORS, RADII, SPACING } from '@hoistbook/mobile/src/constants/theme';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { STORE_OUTCOMES } from '../billing.fake.js';
import { DEMO_ACCOUNTS } from '../demo/demoAccounts.js';
import { fetchSignInCode, storeDemoSession } from './demoSignIn.js';

const ACCOUNT_OPTIONS = DEMO_ACCOUNTS.map(({ email, role }) => ({ value: email, label: ROLE_LABELS[role] }));
const OUTCOME_OPTIONS = STORE_OUTCOMES.map((outcome) => ({ value: outcome, label: outcome }));

export default function DevPanel({ services, onRelaunch }) {
  const [isOpen, setIsOpen] = useState(false);
  const [statusText, setStatusText] = useState('');
  const [storeOutcome, setStoreOutcome] = useState('success');
  const showError = (error) => setStatusText(`${services.apiUrl}: ${error.message}`);

  async function handleOpen() {
    setIsOpen(true);
    const { email, code } = await fetchSignInCode(services.apiUrl);
    setStatusText(
      code ? `Latest sign-in code: ${code} (${email})` : 'Sign-in codes appear in the dev server’s terminal.',
    );
  }

  async function handleSignIn(email) {
    await storeDemoSession(services, email);
    setIsOpen(false);
    onRelaunch();
  }

  function handleOutcomeChange(outcome) {
    services.billing.setOutcome(outcome);
    setStoreOutcome(outcome);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        hitSlop={8}
        onPress={() => handleOpen().catch(showError)}
        style={styles.tab}
      >
        <Text color="white" style={styles.tabText}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
    );
  }
  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="Close dev panel"
        onPress={() => setIsOpen(false)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.panel}>
        <Text variant="heading">Sign in to the demo shop as</Text>
        <ChipGroup options={ACCOUNT_OPTIONS} onChange={(email) => handleSignIn(email).catch(showError)} />
        <Text variant="heading">Fake store outcome</Text>
        <ChipGroup options={OUTCOME_OPTIONS} value={storeOutcome} onChange={handleOutcomeChange} />
        <Text variant="small" selectable>
          {statusText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 14,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.slate,
  },
  tabText: { fontSize: 9, lineHeight: 11, textAlign: 'center' },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: COLORS.backdrop,
  },
  panel: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: COLORS.card },
});
