import { Router } from 'express';
import { CATEGORIES } from '../../rules/categories.js';
import { STORES } from '../../rules/stores.js';

export function infoRoutes({ sample, stores, offers, params, mayAskStores }) {
  const storeRecords = STORES.map(({ id, name, type }) => {
    const { connected, notices } = stores.get(id);
    return { id, name, type, logoUrl: null, connected, notices };
  });

  return Router()
    .get('/health', (request, response) => response.json({ status: 'ok', sample }))
    .get('/stores', (request, response) => response.json(storeRecords))
    .get('/categories', (request, response) => response.json(CATEGORIES))
    .get('/pins/:pin', (request, response) => {
      const place = params.place(request.params.pin);
      const { pin, city, state, latitude, longitude } = place;
      response.json({ pin, city, state, latitude, longitude });
      offers.prepare(place, mayAskStores(response));
    });
}
