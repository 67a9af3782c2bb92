import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedProducts from '../../components/PagedProducts';
import { useProductPages } from '../../hooks/useProductPages';
import { fetchCategoryPage } from '../../services/catalogue';
import { colors, space } from '../../styles';
import { isSortedByPrice } from '../../utils/listPrice';

const CategoryProducts = ({ categoryId, sort, pin, onSortAgain }) => {
  const navigation = useNavigation();
  const list = useProductPages(
    useCallback(
      (paging, signal) => fetchCategoryPage({ category: categoryId, sort, pin, ...paging }, signal),
      [categoryId, sort, pin],
    ),
    pin,
  );

  // Prices that arrive late leave the list out of order. It sorts itself again once, if the shopper
  // has not yet touched it; after that, rows keep their places until the shopper asks.
  const outOfOrder = sort === 'price' && !isSortedByPrice(list.items);
  const allPriced = !list.items.some((item) => item.pricePending);
  const mayMove = useRef(true);
  const keepStill = () => {
    mayMove.current = false;
  };
  useEffect(() => {
    if (!outOfOrder || !allPriced || !mayMove.current) return;
    keepStill();
    list.refresh();
  });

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
      <PagedProducts
        list={list}
        empty={empty}
        onTouchStart={keepStill}
        onPointerDown={keepStill}
        onScroll={keepStill}
      />
      {outOfOrder && !list.loading && (
        <View style={styles.foot}>
          <Button
            title="Sort with the new prices"
            icon="swap-vertical"
            variant="secondary"
            compact
            onPress={onSortAgain}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  foot: {
    alignItems: 'center',
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});

export default CategoryProducts;
