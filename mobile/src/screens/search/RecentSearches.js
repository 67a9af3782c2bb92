import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import SectionTitle from '../../components/SectionTitle';
import { useSearchHistoryStore } from '../../state/searchHistoryStore';
import { space } from '../../styles';

const RecentSearches = ({ onPick }) => {
  const queries = useSearchHistoryStore((history) => history.queries);

  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="What are you looking for?"
        message="Type two letters or more of a product, brand or ingredient, or scan its barcode."
      />
    );
  }
  return (
    <>
      <SectionTitle>Recent searches</SectionTitle>
      <View style={styles.chips}>
        {queries.map(({ text }) => (
          <Chip key={text} icon="time-outline" title={text} onPress={() => onPick(text)} />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

export default RecentSearches;
