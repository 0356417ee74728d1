import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import TextField from '../../components/forms/TextField';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import { SPACING } from '../../constants/theme';
import { formatPlate } from '../../utils/textFormat';

export default function PlateField({ form }) {
  if (!form.values.hasPlate) {
    return (
      <Row>
        <PlateBadge plate={formatPlate(form.values)} />
        <Fill />
        <Button variant="link" onPress={() => form.setValue('hasPlate', true)}>
          Enter a plate
        </Button>
      </Row>
    );
  }
  return (
    <Row style={styles.row}>
      <Fill>
        <TextField form={form} name="plate" label="Plate" kind="code" nextField="make" />
      </Fill>
      <Button variant="link" onPress={() => form.setValue('hasPlate', false)} style={styles.button}>
        No plate
      </Button>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  button: { marginTop: SPACING.sm },
});
