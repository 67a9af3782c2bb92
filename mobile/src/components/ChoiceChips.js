import { StyleSheet, View } from 'react-native';
import { space } from '../styles';
import Chip from './Chip';

/** One choice among a few. `choices` maps each value to its title. */
const ChoiceChips = ({ label, choices, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    {Object.entries(choices).map(([choice, title]) => (
      <Chip
        key={choice}
        role="radio"
        title={title}
        selected={choice === value}
        onPress={() => onChange(choice)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, maxWidth: '100%' },
});

export default ChoiceChips;
