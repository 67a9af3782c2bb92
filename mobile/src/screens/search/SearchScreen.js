import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import PinChip from '../../components/PinChip';
import { useSearchBox } from '../../hooks/useSearchBox';
import { usePin } from '../../state/profileStore';
import RecentSearches from './RecentSearches';
import SearchField from './SearchField';
import SearchResults from './SearchResults';

const SearchScreen = ({ route }) => {
  const pin = usePin();
  const box = useSearchBox(route.params);

  const beforeResults = box.waiting ? (
    <Spinner label="Searching" />
  ) : (
    <RecentSearches onPick={box.submit} />
  );

  return (
    <Screen
      title="Search"
      actions={<PinChip />}
      belowHeader={<SearchField text={box.text} onChange={box.type} onSubmit={box.submit} />}
      scroll={!box.search}
      wide
    >
      {box.search ? (
        <SearchResults
          key={pin}
          search={box.search}
          pin={pin}
          onSubmit={box.submit}
          onOpen={box.rememberQuery}
        />
      ) : (
        beforeResults
      )}
    </Screen>
  );
};

export default SearchScreen;
