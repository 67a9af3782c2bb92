import { useNavigation } from '@react-navigation/native';
import { useProfileStore } from '../state/profileStore';
import { joinFacts } from '../utils/text';
import Chip from './Chip';

const PinChip = ({ withCity }) => {
  const navigation = useNavigation();
  const { pin, place } = useProfileStore();

  return (
    <Chip
      icon="location"
      trailingIcon="chevron-down"
      title={joinFacts(pin, withCity && place?.city)}
      label={`Change PIN, now ${pin}`}
      onPress={() => navigation.navigate('PinEntry')}
    />
  );
};

export default PinChip;
