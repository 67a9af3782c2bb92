import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../styles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A pill. Give `role` 'radio' or 'checkbox' where `selected` is a choice to be announced. A `round`
 * one holds two letters, and needs no gap beside it.
 */
const Chip = ({
  title,
  icon,
  trailingIcon,
  round,
  selected = false,
  role = 'button',
  ...props
}) => {
  const color = selected ? colors.onDark : colors.secondaryOnTint;

  return (
    <Touchable
      label={title}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, round && styles.round, selected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="caption" strong color={color} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
  round: { minHeight: 40, marginHorizontal: space.xxs, paddingHorizontal: space.xs },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  title: { flexShrink: 1 },
});

export default Chip;
