import { useState } from 'react';

/** A RefreshControl's props. It spins for a load that was pulled for, not for every load. */
export function usePullToRefresh(refresh, loading) {
  const [pulled, setPulled] = useState(false);
  if (pulled && !loading) setPulled(false);

  return {
    refreshing: pulled,
    onRefresh: () => {
      setPulled(true);
      refresh();
    },
  };
}
