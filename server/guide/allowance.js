import { createHmac, randomBytes } from 'node:crypto';
import { QUESTIONS_PER_DAY } from '../../rules/guide.js';
import { istDay } from '../../rules/time.js';
import { RequestError } from '../errors.js';

// Mobile carriers put many phones behind one address, so this only stops a script with fresh ids.
export const QUESTIONS_PER_ADDRESS = 300;

/** Counts questions for each day in India, in the database, so that all servers agree. */
export function createAllowance({ db, now }) {
  async function saltOf(day) {
    const salt = randomBytes(32).toString('hex');
    await db('guide_salts').insert({ day, salt }).onConflict('day').ignore();
    return (await db('guide_salts').where({ day }).first('salt')).salt;
  }

  /** One statement checks and counts, so that two servers cannot both take the last question. */
  async function countOne(trx, day, asker, limit) {
    const counted = await trx('guide_usage')
      .insert({ day, asker, used: 1 })
      .onConflict(['day', 'asker'])
      .merge({ used: trx.raw('guide_usage.used + 1') })
      .where('guide_usage.used', '<', limit)
      .returning('used');
    if (counted.length === 0) throw new RequestError(429, 'daily_limit', 'Daily limit reached.');
  }

  return {
    /** Uses up one question, or throws the 429. Resolves to a function that gives it back. */
    async take({ installId, address }) {
      const day = istDay(now());
      const salt = await saltOf(day);
      const digest = (text) => createHmac('sha256', salt).update(text).digest('base64url');
      const install = digest(`install:${installId}`);
      const network = digest(`address:${address}`);

      await db.transaction(async (trx) => {
        await countOne(trx, day, install, QUESTIONS_PER_DAY);
        await countOne(trx, day, network, QUESTIONS_PER_ADDRESS);
      });

      return async function giveBack({ toAddress }) {
        // One row a statement: locking both in another order than `take` could deadlock.
        for (const asker of toAddress ? [install, network] : [install]) {
          await db('guide_usage').where({ day, asker }).decrement('used');
        }
      };
    },

    async sweep() {
      const today = istDay(now());
      await db('guide_usage').where('day', '<', today).delete();
      await db('guide_salts').where('day', '<', today).delete();
    },
  };
}
