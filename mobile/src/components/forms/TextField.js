import { memo, useCallback, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';

import { COLORS, RADII } from '../../constants/theme';
import FieldMessage from './FieldMessage';

// A keystroke renders the whole form. The props below keep their identity, so that its other inputs do not render.
const MemoizedInput = memo(TextInput);

// Android selects the text at the field's next layout, which can come in the middle of typing.
const selectTextOnFocus = Platform.OS !== 'android';

const KEYBOARD_PROPS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric', selectTextOnFocus },
  decimal: { inputMode: 'decimal', selectTextOnFocus },
};

// iOS scrolls a form to the caret only if the field itself cannot scroll, so a multiline field grows with its text.
const MULTILINE_PROPS = { multiline: true, scrollEnabled: false };

/**
 * The text field `name` of a `useForm` form. `kind` is a key of KEYBOARD_PROPS, and `suffix` a unit such as "%".
 * The return key moves to the field `nextField`, or submits the form when `submitsForm` is set.
 */
export default function TextField({
  form,
  name,
  label,
  kind = 'text',
  hint,
  suffix,
  nextField,
  submitsForm,
  multiline,
  onChangeText = (text) => form.setValue(name, text),
  ...inputProps
}) {
  const error = form.getError(name);
  const { registerInput } = form;
  const inputRef = useCallback((input) => registerInput(name, input), [registerInput, name]);
  const affix = useMemo(() => (suffix ? <TextInput.Affix text={suffix} /> : undefined), [suffix]);
  const handleChangeText = useLatestCallback(onChangeText);
  const handleBlur = useLatestCallback(() => form.values[name] !== '' && form.markTouched(name));
  const handleNext = useLatestCallback(() => form.focusField(nextField));
  const handleDone = useLatestCallback(() => submitsForm && form.submitForm());
  const returnKeyProps = nextField
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: handleNext }
    : { returnKeyType: 'done', onSubmitEditing: handleDone };

  return (
    <View>
      <MemoizedInput
        ref={inputRef}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        value={form.values[name]}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        error={Boolean(error)}
        right={affix}
        activeOutlineColor={COLORS.slate}
        outlineStyle={styles.outline}
        contentStyle={multiline ? styles.multiline : styles.singleLine}
        {...KEYBOARD_PROPS[kind]}
        {...(multiline ? MULTILINE_PROPS : returnKeyProps)}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.control },
  singleLine: { minWidth: 0 },
  multiline: { minHeight: 76 },
});
