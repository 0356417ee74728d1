import { calculateTotals } from '@hoistbook/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Chip from '../../components/forms/Chip';
import FieldMessage from '../../components/forms/FieldMessage';
import { SPACING } from '../../constants/theme';
import { useAmountFormat } from '../../hooks/useCompany';
import { selectJobTemplates } from '../../store/jobTemplateSelectors';
import { formatCount } from '../../utils/numberFormat';

const MAX_CHIP_COUNT = 6;

const joinNames = (templates) => templates.map(({ name }) => name).join(', ');

/** The most used saved jobs, for the `work` of `useNewOrderWork`. Their names fill a complaint that the user did not type. */
export default function SavedJobChips({ work, form }) {
  const formatAmount = useAmountFormat();
  const offeredTemplates = useSelector(selectJobTemplates).slice(0, MAX_CHIP_COUNT);
  const isSelected = (template) => work.templates.some(({ id }) => id === template.id);

  function handleToggle(template) {
    const templates = isSelected(template)
      ? work.templates.filter(({ id }) => id !== template.id)
      : [...work.templates, template];
    if (['', joinNames(work.templates)].includes(form.values.complaint.trim())) {
      form.setValue('complaint', joinNames(templates));
    }
    work.setTemplates(templates);
  }

  if (offeredTemplates.length === 0) {
    return null;
  }
  const { subtotal } = calculateTotals(work.jobLines);
  return (
    <View>
      <ScrollView
        horizontal
        aria-label="Saved jobs"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {offeredTemplates.map((template) => (
          <Chip
            key={template.id}
            role="checkbox"
            label={template.name}
            isSelected={isSelected(template)}
            onPress={() => handleToggle(template)}
          />
        ))}
      </ScrollView>
      {work.templates.length > 0 && (
        <FieldMessage
          hint={`Adds ${formatCount(work.jobLines.length, 'line')}, ${formatAmount(subtotal)} before tax.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
});
