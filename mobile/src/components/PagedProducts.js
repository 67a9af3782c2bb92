import { useEffect, useRef } from 'react';
import { useNow } from '../hooks/useNow';
import { useOnline } from '../hooks/useOnline';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { showsSamplePrice } from '../utils/listPrice';
import Banner from './Banner';
import ProductGrid from './ProductGrid';
import SampleNotice from './SampleNotice';
import Spinner from './Spinner';
import Unreachable from './Unreachable';

/** Draws `list`, from `useProductPages`, in each of its states. `empty` is for no products. */
const PagedProducts = ({ list, empty, onOpen, ...listProps }) => {
  const now = useNow();
  const online = useOnline();
  const pull = usePullToRefresh(list.refresh, list.loading);
  const hasRows = list.items.length > 0;

  // A new search starts at its best match, however far the last one was scrolled.
  const grid = useRef(null);
  const lastSource = useRef(null);
  useEffect(() => {
    if (lastSource.current) grid.current.scrollToOffset({ offset: 0, animated: false });
    lastSource.current = list.source;
  }, [list.source]);

  const handleOpen = (product) => {
    // The comparison is about to fetch this product's prices, which its row should then show.
    list.recheck(product.id);
    onOpen?.();
  };

  const renderEmpty = () => {
    if (list.failure) return <Unreachable onRetry={list.retry} />;
    return list.loading || list.discovering ? <Spinner label="Loading products" /> : empty;
  };

  const renderFooter = () => {
    if (list.discovering) return <Banner icon="storefront">Asking the stores for more…</Banner>;
    if (list.loadingMore) return <Spinner label="Loading more products" />;
    if (!list.failure || !hasRows) return null;
    return (
      <Banner tone="error" action={{ title: 'Try again', onPress: list.retry }}>
        {"Couldn't load more products."}
      </Banner>
    );
  };

  return (
    <>
      {list.items.some(showsSamplePrice) && <SampleNotice />}
      <ProductGrid
        ref={grid}
        products={list.items}
        now={now}
        onOpen={handleOpen}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          hasRows && !online ? (
            <Banner tone="warning" icon="cloud-offline">
              {"You're offline. Prices may be outdated."}
            </Banner>
          ) : null
        }
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={renderFooter()}
        {...pull}
        {...listProps}
      />
    </>
  );
};

export default PagedProducts;
