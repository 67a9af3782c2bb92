import { createAllowance } from './allowance.js';

export function createGuide({ db, now = Date.now }) {
  const allowance = createAllowance({ db, now });

  async function ask({ installId, address }) {
    await allowance.take({ installId, address });
    return { status: 'answered', summary: '', nutrients: [], productNames: [] };
  }

  return { ask, sweep: allowance.sweep };
}
