import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedProducts from '../../components/PagedProducts';
import { useProductPages } from '../../hooks/useProductPages';
import { fetchCategoryPage } from '../../services/catalogue';
import { space } from '../../styles';
import { isSortedByPrice } from '../../utils/listPrice';

const CategoryProducts = ({ categoryId, sort, pin }) => {
  const navigation = useNavigation();
  const list = useProductPages(
    useCallback(
      (paging, signal) => fetchCategoryPage({ category: categoryId, sort, pin, ...paging }, signal),
      [categoryId, sort, pin],
    ),
    pin,
  );

  const empty = (
    <EmptyState
      icon="basket-outline"
      title="No products in this category for your area yet."
      action={{
        title: 'Search by name',
        onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
      }}
    />
  );

  return (
    <>
      <PagedProducts list={list} empty={empty} />
      {/* Rows keep their places while prices arrive, until the shopper asks. */}
      {sort === 'price' && !isSortedByPrice(list.items) && (
        <View style={styles.foot}>
          <Button
            title="Sort again with the new prices"
            icon="swap-vertical"
            variant="secondary"
            compact
            onPress={list.refresh}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  foot: { alignItems: 'center', padding: space.sm },
});

export default CategoryProducts;
