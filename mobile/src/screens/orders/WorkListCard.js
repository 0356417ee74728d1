import { groupLinesByJob, isHourlyLabor } from '@hoistbook/domain';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import { RowFrame } from '../../components/lists/ListRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { PART_CONDITION_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { formatNumber } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import { formatLineQuantity } from '../lines/lineDisplay';

function describeLine(line) {
  if (line.kind === 'part') {
    return joinDetails(`× ${formatNumber(line.qty)}`, line.partNumber, PART_CONDITION_LABELS[line.partCondition]);
  }
  return isHourlyLabor(line) ? formatLineQuantity(line) : '';
}

/** A technician's list of `lines` by job, without prices. */
export default function WorkListCard({ title, icon, lines }) {
  return (
    <Card title={title} icon={icon} isList>
      {groupLinesByJob(lines).map((job) => (
        <RowFrame key={job.jobName} style={styles.job}>
          {job.jobName && <Text variant="heading">{job.jobName}</Text>}
          {job.lines.map((line) => (
            <Row key={line.id} accessible style={[styles.line, job.jobName && styles.indentedLine]}>
              <Text>{line.description}</Text>
              <Text variant="small" color="secondaryText">
                {describeLine(line)}
              </Text>
            </Row>
          ))}
        </RowFrame>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  job: { gap: SPACING.sm },
  line: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0, columnGap: SPACING.xs },
  indentedLine: { paddingLeft: SPACING.md },
});
