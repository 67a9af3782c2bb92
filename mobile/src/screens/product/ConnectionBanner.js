import { ageLabel } from '../../../../rules/time.js';
import Banner from '../../components/Banner';

/** Warns when the offers on show are not the stores' whole and latest word. */
const ConnectionBanner = ({ view, onRetry }) => {
  if (view.offers.length === 0 || !(view.outdated || view.failure)) return null;

  return (
    <Banner
      tone="warning"
      icon={view.online ? 'warning' : 'cloud-offline'}
      action={view.online && !view.loading && { title: 'Try again', onPress: onRetry }}
    >
      {view.outdated
        ? `Prices may be outdated (updated ${ageLabel(view.updatedAt, view.now)})`
        : 'The connection dropped before every store answered. There may be a better offer.'}
    </Banner>
  );
};

export default ConnectionBanner;
