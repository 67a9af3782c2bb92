import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, sizes, space, typography } from '../styles';
import AppText from './AppText';

/**
 * A labelled input with its error, or else its hint, below; `note` is drawn there instead of either.
 * `Input` may be a masked input.
 */
const TextField = ({ label, error, hint, note, Input = TextInput, style, onBlur, ...props }) => {
  const [focused, setFocused] = useState(false);

  const handleBlur = (event) => {
    setFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={styles.field}>
      <AppText variant="caption" strong>
        {label}
      </AppText>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondary}
        onFocus={() => setFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          focused && styles.focused,
          error && styles.invalid,
          style,
        ]}
        {...props}
      />
      {note}
      {!note && Boolean(error || hint) && (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? colors.error : colors.secondary}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.control, textAlignVertical: 'top' },
  focused: {
    borderWidth: 2,
    borderColor: colors.accent,
    paddingHorizontal: space.md - 1,
    paddingVertical: space.sm - 1,
  },
  invalid: { borderColor: colors.error },
});

export default TextField;
