import { FlatList, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { shareProblemRows } from '../../actions/importActions';
import Button from '../../components/Button';
import { RowFrame } from '../../components/lists/ListRow';
import Sheet from '../../components/overlays/Sheet';
import Pill from '../../components/Pill';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../utils/textFormat';

function renderProblemRow({ item: { rowNumber, isLeftOut, problems, cells } }) {
  return (
    <RowFrame accessible style={styles.row}>
      <Row>
        <Fill>
          <Text variant="heading">Row {rowNumber}</Text>
        </Fill>
        <Pill label={isLeftOut ? 'Left out' : 'Rest is kept'} tone={isLeftOut ? 'danger' : 'warning'} />
      </Row>
      <Text variant="small" color="secondaryText" numberOfLines={1}>
        {joinDetails(...cells)}
      </Text>
      <Text variant="small">{problems.map(({ message }) => message).join('\n')}</Text>
    </RowFrame>
  );
}

export default function ProblemRowsSheet({ summary, onClose }) {
  const dispatch = useDispatch();
  const [handleShare, isSharing] = useAction(() => dispatch(shareProblemRows(summary)));
  const footer = (
    <Button icon="share-variant-outline" isLoading={isSharing} onPress={handleShare}>
      Share as CSV
    </Button>
  );
  return (
    <Sheet title="Rows to check" layout="plain" footer={footer} onClose={onClose}>
      <FlatList
        data={summary.problemRows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={renderProblemRow}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
