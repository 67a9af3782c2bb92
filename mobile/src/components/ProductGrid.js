import { FlatList, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { sizes, space, widths } from '../styles';
import ProductRow from './ProductRow';

const COLUMN_WIDTH = 360;

/** A virtualised list of product rows, in more columns on a tablet. */
const ProductGrid = ({ products, now, onOpen, ...listProps }) => {
  const { tablet, width } = useLayout();
  const columns = tablet ? Math.floor(Math.min(width, sizes.page) / COLUMN_WIDTH) : 1;

  const renderItem = ({ item }) => (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <ProductRow product={item} now={now} onOpen={onOpen} style={styles.row} />
    </View>
  );

  return (
    <FlatList
      key={columns}
      data={products}
      numColumns={columns}
      keyExtractor={(product) => product.id}
      renderItem={renderItem}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.edge}
      ListFooterComponentStyle={styles.edge}
      {...listProps}
    />
  );
};

const GUTTER = space.md / 2;

const styles = StyleSheet.create({
  content: {
    ...widths.page,
    flexGrow: 1,
    paddingHorizontal: space.side - GUTTER,
    paddingVertical: space.lg - GUTTER,
  },
  cell: { padding: GUTTER },
  row: { flexGrow: 1 },
  edge: { padding: GUTTER },
});

export default ProductGrid;
