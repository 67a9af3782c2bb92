import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedProducts from '../../components/PagedProducts';
import { useProductPages } from '../../hooks/useProductPages';
import { useSteadyPriceOrder } from '../../hooks/useSteadyPriceOrder';
import { searchByName } from '../../navigation/searchByName';
import { fetchCategoryPage } from '../../services/catalogue';
import { colors, space } from '../../styles';

const CategoryProducts = ({ categoryId, sort, pin, onSortAgain }) => {
  const navigation = useNavigation();
  const list = useProductPages(
    useCallback(
      (paging, signal) => fetchCategoryPage({ category: categoryId, sort, pin, ...paging }, signal),
      [categoryId, sort, pin],
    ),
    pin,
  );
  const { items, outOfOrder, hold } = useSteadyPriceOrder(list, sort === 'price');

  const empty = (
    <EmptyState
      icon="basket-outline"
      title="No products in this category for your area yet."
      action={searchByName(navigation)}
    />
  );

  return (
    <>
      <PagedProducts
        list={{ ...list, items }}
        empty={empty}
        onTouchStart={hold}
        onPointerDown={hold}
        onScroll={hold}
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
