import { StyleSheet, View } from 'react-native';

import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { TOUCH_SIZE } from '../../constants/theme';

/** `selection` is the `{ unit, offset }` that `getPeriod` takes. Without `title` there is no period to step through. */
export default function PeriodSelector({ unitLabels, selection: { unit, offset }, title, onChange }) {
  const stepPeriod = (step) => onChange({ unit, offset: offset + step });
  return (
    <View>
      <ChipGroup
        fillsWidth
        label="Period"
        options={buildOptions(unitLabels)}
        value={unit}
        onChange={(nextUnit) => onChange({ unit: nextUnit, offset: 0 })}
      />
      {Boolean(title) && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, textAlign: 'center' },
  nextButton: { width: TOUCH_SIZE },
});
