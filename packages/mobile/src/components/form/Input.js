import { useState } from 'react';
import { TextInput } from 'react-native';

import { fonts, radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Row } from '../Stack';

/** The bordered box of a field. */
export function InputBox({ icon, isFocused = false, isInvalid = false, children }) {
  const styles = useStyles();
  return (
    <Row style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {icon && <Icon name={icon} color="textSecondary" size={20} />}
      {children}
    </Row>
  );
}

/** A text input outside a form, such as a search box. Forms use `TextField`. */
export function Input({ label, icon, leading, trailing, isInvalid, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputBox icon={icon} isFocused={isFocused} isInvalid={isInvalid}>
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        {...inputProps}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.button + 2,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.negative },
  // The box shows the focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
