import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { TOUCH_SIZE } from '../../constants/theme';
import { selectMemberName } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { describeUploadState } from './mediaLabels';

/** Who added `item` and when. `onPrevious` and `onNext` are falsy at the ends of the gallery. */
export default function ViewerNavigation({ item, onPrevious, onNext }) {
  const authorName = useSelector((state) => selectMemberName(state, item.createdBy));
  return (
    <Row>
      <View style={styles.buttonSlot}>
        {onPrevious && <IconButton icon="chevron-left" label="Previous" onPress={onPrevious} />}
      </View>
      <Fill style={styles.texts}>
        <Text weight="medium" color="white" numberOfLines={1}>
          {`Added by ${authorName}`}
        </Text>
        <Text variant="small" color="outline" numberOfLines={1}>
          {joinDetails(capitalizeText(formatDayAndTime(item.createdAt)), describeUploadState(item)?.label)}
        </Text>
      </Fill>
      <View style={styles.buttonSlot}>
        {onNext && <IconButton icon="chevron-right" label="Next" onPress={onNext} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttonSlot: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  texts: { alignItems: 'center' },
});
