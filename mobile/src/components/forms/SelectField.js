import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import Icon from '../Icon';
import { Fill } from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

/** A field that shows `text`. `onPress` opens its picker. */
export default function SelectField({ label, text, error, icon = 'menu-down', onPress }) {
  return (
    <FieldFrame label={label} error={error}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.control}>
        <Fill>
          <Text>{text}</Text>
        </Fill>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg - 1,
  },
});
