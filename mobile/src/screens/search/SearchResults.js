import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedProducts from '../../components/PagedProducts';
import { useProductPages } from '../../hooks/useProductPages';
import { fetchSearchPage } from '../../services/catalogue';

const SearchResults = ({ search, pin, onSubmit, onOpen }) => {
  const navigation = useNavigation();
  const list = useProductPages(
    useCallback(
      ({ page }, signal) =>
        fetchSearchPage(
          { q: search.query, pin, page, submit: search.submit ? 1 : undefined },
          signal,
        ),
      [search, pin],
    ),
    pin,
  );

  const handleOpen = () => {
    Keyboard.dismiss();
    onOpen();
  };

  const empty = (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Check the spelling, or try scanning the barcode on the pack."
      action={{
        title: 'Scan the pack',
        icon: 'barcode-outline',
        onPress: () => navigation.navigate('Scanner'),
      }}
    >
      {!search.submit && (
        <Button title="Ask the stores" variant="plain" onPress={() => onSubmit()} />
      )}
    </EmptyState>
  );

  return <PagedProducts list={list} empty={empty} onOpen={handleOpen} />;
};

export default SearchResults;
