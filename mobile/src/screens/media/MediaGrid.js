import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import FailedUploadsNotice from './FailedUploadsNotice';
import MediaTile, { PreparingTile } from './MediaTile';

/** Tiles in four columns, each of which opens the viewer. Inside a sheet, which would cover it, `canOpen` is false. */
export default function MediaGrid({ items, preparingCount = 0, canOpen = true }) {
  const navigation = useNavigation();
  const openViewer = (item) => navigation.navigate('MediaViewer', { orderId: item.orderId, mediaId: item.id });

  return (
    <>
      <View style={styles.grid}>
        {items.map((item, index) => (
          <View key={item.id} style={styles.cell}>
            <MediaTile item={item} index={index} disabled={!canOpen} onPress={() => openViewer(item)} />
          </View>
        ))}
        {Array.from({ length: preparingCount }, (value, index) => (
          <View key={index} style={styles.cell}>
            <PreparingTile />
          </View>
        ))}
      </View>
      <FailedUploadsNotice items={items} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
});
