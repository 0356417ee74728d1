import { calculateLineAmount } from '@hoistbook/domain';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import LabeledAmount from '../../components/LabeledAmount';
import { RowFrame } from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import { formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import { describeLineExtras, formatLinePrice, formatLineQuantity } from './lineDisplay';

const CHEVRON_SIZE = 22;

function JobLineRow({ line, currency, badge, onPress }) {
  const priceText =
    line.kind === 'labor' && !line.hasOwnPrice ? formatLineQuantity(line) : formatLinePrice(line, currency);
  return (
    <RowFrame onPress={onPress} style={[styles.row, styles.line]}>
      <Fill style={styles.wrapping}>
        <Text variant="small" style={styles.shrinking}>
          {line.description}
        </Text>
        <Text variant="small" color="secondaryText" style={styles.shrinking}>
          {joinDetails(priceText, describeLineExtras(line, currency))}
        </Text>
        {badge}
      </Fill>
      <Text variant="small" color="secondaryText">
        {formatMoney(calculateLineAmount(line), currency)}
      </Text>
    </RowFrame>
  );
}

/** A `job` of `groupLinesByJob`: its name and subtotal, and while `isExpanded` its lines and then `children`. */
export default function JobSection({
  job,
  currency,
  badge,
  renderLineBadge,
  isExpanded,
  onToggle,
  onPressLine,
  children,
}) {
  return (
    <>
      <RowFrame aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
        <LabeledAmount amount={formatMoney(job.subtotal, currency)} labelStyle={styles.wrapping}>
          <Text variant="heading" style={styles.shrinking}>
            {job.jobName}
          </Text>
          {badge}
          <PendingBadge record={{ isPending: job.lines.some((line) => line.isPending) }} />
        </LabeledAmount>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={CHEVRON_SIZE} />
      </RowFrame>
      {isExpanded &&
        job.lines.map((line) => (
          <JobLineRow
            key={line.id}
            line={line}
            badge={renderLineBadge?.(line)}
            currency={currency}
            onPress={onPressLine && (() => onPressLine(line))}
          />
        ))}
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_SIZE },
  line: {
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md + CHEVRON_SIZE + SPACING.sm,
    borderTopWidth: 0,
  },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  shrinking: { maxWidth: '100%' },
});
