import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../rules/time.js';

/** The record of "Go to store" taps. */
export function createClicks({ db, retentionDays }) {
  /** An event that was sent before, going by its `id`, is ignored. */
  async function record({ id, productId, storeId, pin, installId, at }) {
    await db('outbound_events')
      .insert({
        id: id ?? randomUUID(),
        product_id: productId,
        store_id: storeId,
        pin,
        install_id: installId ?? null,
        clicked_at: Date.parse(at),
        received_at: Date.now(),
      })
      .onConflict('id')
      .ignore();
  }

  const sweep = () =>
    db('outbound_events')
      .where('received_at', '<', Date.now() - retentionDays * DAY_MS)
      .delete();

  return { record, sweep };
}
