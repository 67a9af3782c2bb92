import { useNavigation } from '@react-navigation/native';
import { useProfileStore } from '../state/profileStore';
import { joinFacts } from '../utils/text';
import Chip from './Chip';

const PinChip = ({ withCity }) => {
  const navigation = useNavigation();
  const { pin, place } = useProfileStore();

  const title = joinFacts(pin, withCity && place?.city);

  return (
    <Chip
      icon="location"
      trailingIcon="chevron-down"
      title={title}
      label={`Change PIN, now ${title}`}
      onPress={() => navigation.navigate('PinEntry')}
    />
  );
};

export default PinChip;
