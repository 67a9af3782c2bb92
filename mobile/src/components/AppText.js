import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../styles';

/** All text. `variant` names a style in `typography`; `heading` is a heading's level. */
const AppText = ({ variant = 'body', color = colors.text, strong, heading, style, ...props }) => (
  <Text
    {...(heading && { role: 'heading', 'aria-level': heading })}
    style={[styles[variant], { color }, strong && styles.strong, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  ...typography,
  strong: { fontWeight: '600' },
});

export default AppText;
