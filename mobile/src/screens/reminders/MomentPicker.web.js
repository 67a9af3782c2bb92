import { colors, radius, sizes, space, typography } from '../../styles';

/** The browser's own time or date input, whose value is '' until it is complete. */
const MomentPicker = ({ mode, label, value, onChange }) => (
  <input
    type={mode}
    aria-label={label}
    value={value}
    onChange={(event) => onChange(event.target.value)}
    style={INPUT_STYLE}
  />
);

const INPUT_STYLE = {
  boxSizing: 'border-box',
  minHeight: sizes.control,
  paddingInline: space.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.field,
  outlineColor: colors.accent,
  backgroundColor: colors.surface,
  color: colors.text,
  fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
  fontSize: typography.body.fontSize,
};

export default MomentPicker;
