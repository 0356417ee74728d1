import { StyleSheet, View } from 'react-native';

import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { TOUCH_SIZE } from '../../constants/theme';
import { PERIOD_LABELS } from './periods';

const UNIT_OPTIONS = buildOptions(PERIOD_LABELS);

/** `selection` is the `{ unit, offset }` that `getPeriod` takes. */
export default function PeriodSelector({ selection: { unit, offset }, title, onChange }) {
  const stepPeriod = (step) => onChange({ unit, offset: offset + step });
  return (
    <View>
      <ChipGroup
        label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(nextUnit) => onChange({ unit: nextUnit, offset: 0 })}
      />
      <Row>
        <IconButton variant="plain" icon="chevron-left" label={`Previous ${unit}`} onPress={() => stepPeriod(-1)} />
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.nextButton}>
          {offset < 0 && (
            <IconButton variant="plain" icon="chevron-right" label={`Next ${unit}`} onPress={() => stepPeriod(1)} />
          )}
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, textAlign: 'center' },
  nextButton: { width: TOUCH_SIZE },
});
