import { useCallback } from 'react';
import { fetchProduct } from '../services/catalogue';
import { findInLibrary, useLibraryStore } from '../state/libraryStore';
import { useRequest } from './useRequest';

/** The product from the server, and until then, or offline, the copy on this phone. */
export function useProduct(productId, pin) {
  const kept = useLibraryStore((library) => findInLibrary(library, productId));
  const { data, failure, retry } = useRequest(
    useCallback(
      async (signal) => {
        const product = await fetchProduct(productId, pin, signal);
        if (!signal.aborted) useLibraryStore.getState().noteView(product, productId);
        return product;
      },
      [productId, pin],
    ),
  );

  return { product: data ?? kept, failure, retry };
}
