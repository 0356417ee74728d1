import { areLinesLocked, calculateUnapprovedAmount, listFoundWorkReports } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { clearFoundWork, setFindingsVisibility } from '../../actions/foundWorkActions';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Checkbox from '../../components/forms/Checkbox';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { RADII, SPACING, TONES } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectOrderMedia } from '../../store/mediaSelectors';
import { selectShortMemberName } from '../board/boardAlerts';
import AddWorkSheet from '../lines/AddWorkSheet';
import MediaGrid from '../media/MediaGrid';

/** Returns `{ notes, mediaItems }` of the order's open reports. */
function useFindings(order) {
  const galleryItems = useSelector((state) => selectOrderMedia(state, order.id));
  const reports = listFoundWorkReports(order).map((event) => event.eventPayload);
  return {
    notes: order.notes.filter((note) => reports.some(({ noteId }) => noteId === note.id)),
    mediaItems: galleryItems.filter((item) => reports.some(({ mediaIds }) => mediaIds?.includes(item.id))),
  };
}

/** Shows a manager what was found, with the steps that turn it into a quote. */
export default function FoundWorkNotice({ order }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const reporterName = useSelector((state) => selectShortMemberName(state, order.foundWorkBy)) ?? 'A technician';
  const findings = useFindings(order);
  const printableItems = [...findings.notes, ...findings.mediaItems.filter((item) => item.kind === 'photo')];
  const [handleClear] = useWriteAction(() => dispatch(clearFoundWork(order)));
  const [handleShow] = useWriteAction((isChecked) => dispatch(setFindingsVisibility(findings, isChecked)));
  const [handleAddWork] = useWriteAction(() => openOverlay(AddWorkSheet, { orderId: order.id }));
  const [handleRevise] = useWriteAction(() => navigation.navigate('Quote', { orderId: order.id }));

  return (
    <View style={styles.notice}>
      <Notice icon="flag-outline" action={{ label: 'Clear', onPress: handleClear }}>
        {`${reporterName} found more work.`}
      </Notice>
      <View style={styles.details}>
        {findings.notes.map((note) => (
          <Text key={note.id}>{note.text}</Text>
        ))}
        {findings.mediaItems.length > 0 && <MediaGrid items={findings.mediaItems} />}
        {printableItems.length > 0 && (
          <Checkbox
            label="Show to customer"
            hint="Prints this on the quote."
            isChecked={printableItems.every((item) => item.isCustomerVisible)}
            onChange={handleShow}
          />
        )}
        {!areLinesLocked(order) && (
          <Columns>
            <Button variant="secondary" icon="plus" onPress={handleAddWork}>
              Add the work
            </Button>
            {calculateUnapprovedAmount(order) && (
              <Button variant="secondary" onPress={handleRevise}>
                Revise quote
              </Button>
            )}
          </Columns>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.control, backgroundColor: TONES.warning.backgroundColor },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
