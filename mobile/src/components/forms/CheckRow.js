import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import Icon from '../Icon';
import { Fill } from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

/** A checkbox with a `label` and an optional `description`. `onChange` gets the new boolean `value`. */
export default function CheckRow({ label, description, value, onChange }) {
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'primary' : 'secondaryText'}
      />
      <Fill>
        <Text>{label}</Text>
        {Boolean(description) && (
          <Text variant="small" color="secondaryText">
            {description}
          </Text>
        )}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: TOUCH_SIZE },
});
