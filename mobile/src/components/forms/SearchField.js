import { memo } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { COLORS, RADII, SPACING, TEXT_STYLES, TOUCH_SIZE } from '../../constants/theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';

const ClearButton = memo(function ClearButton({ onChangeText }) {
  return <IconButton variant="plain" icon="close" label="Clear search" onPress={() => onChangeText('')} />;
});

export default function SearchField({ placeholder, value, onChangeText, ...inputProps }) {
  return (
    <Row style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={COLORS.secondaryText}
        cursorColor={COLORS.slate}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && <ClearButton onChangeText={onChangeText} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    fontSize: TEXT_STYLES.body.fontSize,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
