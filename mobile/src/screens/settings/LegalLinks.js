import { Linking, StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Row from '../../components/Row';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

/** The server redirects both paths to the addresses in its configuration. */
export default function LegalLinks() {
  const { apiUrl } = useServices();
  const [handleOpen] = useAction((path) => Linking.openURL(`${apiUrl}${path}`));

  return (
    <Row style={styles.links}>
      <Button variant="link" role="link" onPress={() => handleOpen('/terms')}>
        Terms
      </Button>
      <Button variant="link" role="link" onPress={() => handleOpen('/privacy')}>
        Privacy
      </Button>
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
