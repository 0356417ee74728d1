import { View } from 'react-native';

import Text from './Text';

/** Renders nothing when `value` is empty. */
export default function LabeledValue({ label, value }) {
  if (!value) {
    return null;
  }
  return (
    <View>
      <Text variant="small" color="secondaryText">
        {label}
      </Text>
      <Text weight="medium" selectable>
        {value}
      </Text>
    </View>
  );
}
