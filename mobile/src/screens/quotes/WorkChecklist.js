import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import LabeledAmount from '../../components/LabeledAmount';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { COLORS, SPACING, TOUCH_SIZE } from '../../constants/theme';
import { listWorkItems } from './workDisplay';

const CHECKBOX_ICONS = { true: 'checkbox-marked', mixed: 'minus-box', false: 'checkbox-blank-outline' };

/** Returns true, false, or "mixed" when only some of `lineIds` are checked. */
function getCheckedState(lineIds, uncheckedIds) {
  const checkedCount = lineIds.filter((id) => !uncheckedIds.includes(id)).length;
  return checkedCount > 0 && checkedCount < lineIds.length ? 'mixed' : checkedCount > 0;
}

function WorkCheckbox({ title, lines, uncheckedIds, describeLines, onChange, amount }) {
  const lineIds = lines.map((line) => line.id);
  const checkedState = getCheckedState(lineIds, uncheckedIds);
  const otherIds = uncheckedIds.filter((id) => !lineIds.includes(id));
  const handlePress = () => onChange(checkedState === true ? [...otherIds, ...lineIds] : otherIds);
  const label = (
    <>
      <Text numberOfLines={3}>{title}</Text>
      <Text variant="small" color="secondaryText">
        {describeLines(lines)}
      </Text>
    </>
  );

  return (
    <Touchable role="checkbox" aria-checked={checkedState} style={styles.checkbox} onPress={handlePress}>
      <Icon name={CHECKBOX_ICONS[checkedState]} size={24} color={checkedState ? 'primary' : 'secondaryText'} />
      {amount ? <LabeledAmount amount={amount}>{label}</LabeledAmount> : <Fill>{label}</Fill>}
    </Touchable>
  );
}

function LineCheckboxRow({ title, line, formatLines, style, ...checkboxProps }) {
  return (
    <View style={[styles.row, style]}>
      <WorkCheckbox title={title} lines={[line]} amount={formatLines([line])} {...checkboxProps} />
    </View>
  );
}

function JobCheckboxRows({ title, lines, ...listProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const checkedLines = lines.filter((line) => !listProps.uncheckedIds.includes(line.id));
  const amountText = listProps.formatLines(checkedLines.length > 0 ? checkedLines : lines);

  return (
    <>
      <View style={styles.row}>
        <WorkCheckbox title={title} lines={lines} {...listProps} />
        <Touchable
          aria-label={`Lines of ${title}, ${amountText}`}
          aria-expanded={isExpanded}
          style={styles.expander}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          <Text weight="medium">{amountText}</Text>
        </Touchable>
      </View>
      {isExpanded &&
        lines.map((line) => (
          <LineCheckboxRow key={line.id} title={line.description} line={line} style={styles.jobLine} {...listProps} />
        ))}
    </>
  );
}

/**
 * Rows of a list card, with a checkbox for each job and each loose line of `lines`. A job expands to its lines.
 * `onChange` gets the new `uncheckedIds`. `describeLines(lines)` and `formatLines(lines)` return a row's subtitle and amount.
 */
export default function WorkChecklist({ lines, ...listProps }) {
  return listWorkItems(lines).map((item) =>
    item.lines.length > 1 ? (
      <JobCheckboxRows key={item.key} title={item.title} lines={item.lines} {...listProps} />
    ) : (
      <LineCheckboxRow key={item.key} title={item.title} line={item.lines[0]} {...listProps} />
    ),
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  jobLine: { borderTopWidth: 0, paddingLeft: SPACING.xl },
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    // A job's amount wraps when it would leave the checkbox less than this width.
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  expander: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingRight: SPACING.md,
  },
});
