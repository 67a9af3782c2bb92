import Chip from '../../components/Chip';
import { useLayout } from '../../hooks/useLayout';

const WIDTH_FOR_ICON = 380;

/** The filter, as short as it must be to share a line with the sort. */
const FastOnlyChip = ({ selected, onPress }) => {
  const { width, narrow } = useLayout();
  const icon = selected ? 'checkmark' : 'flash-outline';

  return (
    <Chip
      role="checkbox"
      title={narrow ? 'Fast only' : 'Fast delivery only'}
      icon={width >= WIDTH_FOR_ICON && icon}
      selected={selected}
      onPress={onPress}
    />
  );
};

export default FastOnlyChip;
