import { StyleSheet } from 'react-native';

import Avatar from '../../components/Avatar';
import { RowFrame } from '../../components/lists/ListRow';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';

export default function EntryFrame({ icon, title, details, children }) {
  return (
    <RowFrame style={styles.frame}>
      <Row style={styles.header}>
        <Avatar icon={icon} size={40} />
        <Fill>
          <Text weight="medium">{title}</Text>
          <Text variant="small" color="secondaryText" numberOfLines={3}>
            {details}
          </Text>
        </Fill>
      </Row>
      {children}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm, paddingTop: SPACING.md },
  header: { gap: SPACING.md },
});
