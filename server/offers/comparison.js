import { cheapestFirst } from '../../rules/offers.js';
import { vetted } from './vetting.js';
import { presenter } from './present.js';
import { lacksDelivery } from './recall.js';

const SHOPPER = { priority: 'shopper' };

/** Resolves with `ending` after `ms`; `cancel` frees the timer. */
function countdown(ms) {
  let timer;
  const ending = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return { ending, cancel: () => clearTimeout(timer) };
}

/** A feed that lacks the product, but has a row that may be it, has not said that it is unlisted. */
async function markUnsureFeeds(slots, product, catalogue) {
  const lacking = slots.filter(
    ({ finding }) => !finding.store.connected && finding.status === 'not_listed',
  );
  if (lacking.length === 0) return;
  const unsure = await catalogue.unsureStores(product);
  for (const slot of lacking) {
    const { store } = slot.finding;
    if (unsure.has(store.id)) slot.finding = { store, status: 'unconfirmed' };
  }
}

/**
 * One comparison: what is stored is reported at once, every other store is asked at the same time
 * and reported as it answers, and one that misses the deadline is reported with its fallback while
 * its call runs on to fill the cache.
 */
export async function runComparison(product, place, { mayAsk, onResult }, parts) {
  const { catalogue, stored, memory, asking, metrics, deadlineMs, lull } = parts;
  const present = presenter({ ...parts, product, place });
  const deadline = countdown(deadlineMs);
  try {
    await lull();
    const view = await stored.view(place);
    const [slots] = await stored.recall([product], view);
    await markUnsureFeeds(slots, product, catalogue);
    const vet = (slot) => {
      const findings = slots.map(({ finding }) => finding);
      return vetted(slot.finding, findings, product, catalogue);
    };
    const report = (slot) => onResult(present(vet(slot)));

    const isOpen = ({ settled, standing, answer }) =>
      !settled || (answer && lacksDelivery(standing.store, answer));
    const open = slots.filter(isOpen);
    const asked = open.length > 0 && (await mayAsk()) ? open : [];
    slots.filter((slot) => !asked.includes(slot)).forEach(report);

    const refs = asked.length > 0 && (await memory.refs(product.id));
    let unanswered = open.length;
    async function askInTime(slot) {
      const { store } = slot.standing;
      const onProgress = (finding) => (slot.finding = finding);
      const question = { ...slot, product, place, ref: refs.get(store.id), options: SHOPPER };
      const answered = asking
        .ask({ ...question, onProgress })
        .catch((error) => asking.noteFailure(store, error));
      const finding = await Promise.race([answered, deadline.ending]);
      if (finding) {
        slot.finding = finding;
        unanswered -= 1;
      }
      report(slot);
    }
    await Promise.all(asked.map(askInTime));

    const findings = slots.map(vet);
    const results = findings.map(present);
    results.forEach(metrics.storeResult);
    return {
      results,
      offers: results.flatMap(({ offer }) => offer ?? []).sort(cheapestFirst),
      anyFailed: results.some(({ status }) => status === 'failed'),
      held: findings.filter(({ held }) => held),
      complete: unanswered === 0,
    };
  } finally {
    deadline.cancel();
  }
}
