import { feelTap } from './haptics';
import { openLink } from './links';
import { recordOutbound } from './outbound';
import { showError } from './toast';
import { askToTrack } from './tracking';

export const openStorePage = (url) =>
  openLink(url).catch(() => showError("Couldn't open the store. Is a browser installed?"));

/** Opens an offer and records the visit. It never waits for our server. */
export async function goToStore({ productId, storeId, url }, pin) {
  feelTap();
  await askToTrack();
  recordOutbound({ productId, storeId, pin });
  await openStorePage(url);
}
