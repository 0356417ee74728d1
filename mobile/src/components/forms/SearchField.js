import { memo, startTransition, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { COLORS, RADII, SPACING, TEXT_STYLES, TOUCH_SIZE } from '../../constants/theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';

const ClearButton = memo(function ClearButton({ onPress }) {
  return <IconButton variant="plain" icon="close" label="Clear search" onPress={onPress} />;
});

/**
 * The input holds its own text, and `onChangeText` runs in a transition. So results never delay a keystroke.
 * `initialText` must not change while the field is mounted.
 */
export default function SearchField({ placeholder, initialText = '', onChangeText, ...inputProps }) {
  const inputRef = useRef(null);
  const [hasText, setHasText] = useState(initialText !== '');

  function handleChangeText(text) {
    startTransition(() => {
      setHasText(text !== '');
      onChangeText(text);
    });
  }

  const handleClear = useLatestCallback(() => {
    inputRef.current.clear();
    handleChangeText('');
  });

  return (
    <Row style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={COLORS.secondaryText}
        cursorColor={COLORS.slate}
        defaultValue={initialText}
        onChangeText={handleChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {hasText && <ClearButton onPress={handleClear} />}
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
