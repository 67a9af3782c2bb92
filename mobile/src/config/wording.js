export const APP_NAME = 'Supplement Prices';

export const DISCLAIMER =
  'This app gives information only, not medical advice. It does not diagnose, treat or ' +
  'prescribe. Consult a qualified doctor before starting any supplement. We sell nothing: you ' +
  'buy from the store you choose.';

export const SAMPLE_NOTICE = 'Sample prices, not real offers';

export const NOT_SAVED = "Couldn't save on this device. Free some space, or reopen the app.";

export const UNSERVICEABLE = "We don't have prices for this PIN";
