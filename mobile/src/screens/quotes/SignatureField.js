import { SIGNATURE_FORMAT } from '@hoistbook/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import Button from '../../components/Button';
import FieldFrame from '../../components/forms/FieldFrame';
import Signature from './Signature';
import { convertTouchToPoint, extendDrawing } from './signaturePath';

/** A pad for a finger signature. `onChange` gets the path data after each stroke, and "" when the pad is empty. */
export default function SignatureField({ initialPath, onChange }) {
  const [padWidth, setPadWidth] = useState(SIGNATURE_FORMAT.width);
  const [drawing, setDrawing] = useState({ path: initialPath, lastPoint: null });
  const reportPath = useEffectEvent(onChange);

  // Only the pad renders during a stroke, not the form around it.
  useEffect(() => {
    if (!drawing.lastPoint) {
      reportPath(drawing.path);
    }
  }, [drawing]);

  const strokeGesture = useMemo(() => {
    const addPoint = (touch) => setDrawing((current) => extendDrawing(current, convertTouchToPoint(touch, padWidth)));
    // Without a minimum distance, the native gesture activates before the sheet's ScrollView can take the touch.
    return Gesture.Pan()
      .minDistance(0)
      .maxPointers(1)
      .runOnJS(true)
      .withTestId('signature')
      .onBegin(addPoint)
      .onUpdate(addPoint)
      .onFinalize(() => setDrawing(({ path }) => ({ path, lastPoint: null })));
  }, [padWidth]);

  return (
    <FieldFrame label="Signature (optional)">
      <View style={styles.row}>
        <GestureDetector gesture={strokeGesture}>
          <View
            accessible
            aria-label={`Signature pad, ${drawing.path ? 'signed' : 'empty'}`}
            style={styles.pad}
            onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
          >
            <Signature path={drawing.path} />
          </View>
        </GestureDetector>
        <View style={styles.clearButton}>
          {drawing.path !== '' && (
            <Button
              variant="link"
              aria-label="Clear signature"
              onPress={() => setDrawing({ path: '', lastPoint: null })}
            >
              Clear
            </Button>
          )}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pad: { flex: 1 },
  // The width is fixed so that the pad keeps its scale when the button appears during the first stroke.
  clearButton: { width: 64 },
});
