import { Platform, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { COLORS, RADII } from '../../constants/theme';
import FieldMessage from './FieldMessage';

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
  ...inputProps
}) {
  const error = form.getError(name);
  const returnKeyProps = nextField
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.focusField(nextField) }
    : { returnKeyType: 'done', onSubmitEditing: () => submitsForm && form.submitForm() };

  return (
    <View>
      <TextInput
        ref={(input) => form.registerInput(name, input)}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        value={form.values[name]}
        onChangeText={(text) => form.setValue(name, text)}
        onBlur={() => form.values[name] !== '' && form.markTouched(name)}
        error={Boolean(error)}
        right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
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
