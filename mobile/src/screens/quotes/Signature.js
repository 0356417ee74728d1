import { SIGNATURE_FORMAT } from '@hoistbook/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '../../constants/theme';

const { width, height } = SIGNATURE_FORMAT;

/** Draws a quote's `signaturePath` at the width of its parent. */
export default function Signature({ path }) {
  return (
    <View style={styles.box}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={path} fill="none" stroke={COLORS.text} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { aspectRatio: width / height, pointerEvents: 'none' },
});
