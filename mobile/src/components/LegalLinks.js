import { StyleSheet } from 'react-native';

import { RADII, SPACING, TOUCH_SIZE } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { openWebPage } from '../utils/contactLinks';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** The server redirects `path` to the page that its configuration names. */
function LegalLink({ path, children }) {
  const { apiUrl } = useServices();
  return (
    <Touchable role="link" onPress={() => openWebPage(`${apiUrl}${path}`)} style={styles.link}>
      <Text variant="small" color="secondaryText">
        {children}
      </Text>
    </Touchable>
  );
}

export default function LegalLinks() {
  return (
    <Row style={styles.row}>
      <LegalLink path="/terms">Terms</LegalLink>
      <Text variant="small" color="secondaryText" aria-hidden>
        ·
      </Text>
      <LegalLink path="/privacy">Privacy</LegalLink>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 0 },
  link: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm, borderRadius: RADII.control },
});
