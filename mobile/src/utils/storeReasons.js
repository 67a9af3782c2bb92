import { UNSERVICEABLE } from '../config/wording';

const REASONS = {
  not_listed: "Doesn't list this product",
  not_served: "Doesn't deliver to your PIN",
  unconfirmed: "Couldn't confirm the product or its price",
  failed: "Didn't answer",
  link_only: 'Price shown only at the store',
  expired: 'Its price needs checking again',
  waiting: 'Checking…',
  unheard: 'Not checked',
};

/** Why a store has no offer. */
export const reasonText = ({ status, estimated }) =>
  status === 'not_served' && estimated
    ? "Probably doesn't deliver to your PIN"
    : (REASONS[status] ?? REASONS.unheard);

export const hasFailed = ({ status }) => status === 'failed';

const saidNo = ({ status }) => status === 'not_listed' || status === 'not_served';

const NOT_AVAILABLE = {
  icon: 'location-outline',
  title: 'Not available at your PIN',
  message: 'Try another pack size, or look for it at a store below.',
};

/** What to say when there is no offer at all. "Not available" needs every store's word for it. */
export function explainNoOffers({ others, failure, online }) {
  if (failure === 'unserviceable') {
    return { ...NOT_AVAILABLE, title: UNSERVICEABLE, message: 'Tap your PIN above to change it.' };
  }
  if (failure === 'refused') return NOT_AVAILABLE;
  if (failure && !online) {
    return {
      icon: 'cloud-offline-outline',
      title: "You're offline",
      message: "Prices will load as soon as you're connected.",
      canRetry: true,
    };
  }
  if (failure || others.some(hasFailed)) {
    return {
      icon: 'alert-circle-outline',
      title: "Couldn't get prices",
      message: 'Try again in a moment, or look for it at a store below.',
      canRetry: true,
    };
  }
  if (others.every(saidNo)) return NOT_AVAILABLE;
  return {
    icon: 'storefront-outline',
    title: 'See the price at each store',
    message: "We have no price for this product at your PIN. Each link opens a store's own search.",
  };
}
