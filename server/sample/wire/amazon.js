import { Router } from 'express';
import { roll } from '../model/dice.js';
import { isText, wholeNumber } from './http.js';
import {
  claim,
  conditional,
  inPounds,
  isPowder,
  join,
  metricPack,
  rupees,
  rupeeText,
  titleCase,
} from './wording.js';

const MARKETPLACE = 'www.amazon.in';
const AUTHORIZATION = /^Bearer (sample-v3|sample-v2, Version 2\.2)$/;

const asin = (id) => `B0${id}`;
const shown = (displayValue) => ({ displayValue });
const money = (paise) => ({
  money: { amount: rupees(paise), currency: 'INR', displayAmount: rupeeText(paise) },
});

function title(item) {
  const line = item.line.replace('Optimum Nutrition', '$& (ON)');
  const multipack = item.count > 1 && `(Pack of ${item.count})`;
  if (isPowder(item) && item.unit !== 'g') {
    const weight = `${metricPack(item)} / ${inPounds(item)}`;
    const servings = item.servings && `${item.servings} Servings`;
    const name = join([line, `(${join([item.flavour, weight], ', ')})`, multipack]);
    return join([name, servings, claim('amazon', item)], ' | ');
  }
  const name = join([line, item.flavour && `(${item.flavour})`]);
  const pack = item.packSize.replace(/ (g|kg|ml)$/, '$1');
  return join([`${name} - ${titleCase(pack)}`, multipack, '|', claim('amazon', item)]);
}

function listings({ item, id, price, mrp, inStock }) {
  // A "was" price is what the item once cost, not its MRP.
  const savingBasis =
    price < mrp
      ? { ...money(mrp), savingBasisType: 'LIST_PRICE' }
      : { ...money(mrp + 2000), savingBasisType: 'WAS_PRICE' };
  const featured = {
    price: { ...money(price), savingBasis },
    availability: { type: inStock ? 'IN_STOCK' : 'OUT_OF_STOCK' },
    condition: { value: 'New' },
    isBuyBoxWinner: true,
    merchantInfo: { name: 'Sample Seller' },
  };
  if (!inStock) return [featured];
  const cheaper = { ...featured, price: money(conditional(price)), isBuyBoxWinner: false };
  if (item.reach === 'wide') return [{ ...cheaper, type: 'SUBSCRIBE_AND_SAVE' }, featured];
  if (roll('deal', id) > 0.3) return [featured];
  const dealDetails = { accessType: 'PRIME_EXCLUSIVE' };
  return [{ ...cheaper, type: 'LIGHTNING_DEAL', dealDetails }, featured];
}

function toItem(row, { partnerTag, resources = [] }) {
  const { item } = row;
  const requested = (prefix, fields) =>
    Object.fromEntries(
      Object.entries(fields).filter(([name]) => resources.includes(`${prefix}.${name}`)),
    );
  return {
    asin: asin(row.id),
    detailPageURL: `https://${MARKETPLACE}/dp/${asin(row.id)}?tag=${encodeURIComponent(partnerTag)}`,
    itemInfo: requested('itemInfo', {
      title: shown(title(item)),
      byLineInfo: { brand: shown(item.brand) },
      productInfo: {
        size: shown(`${metricPack(item, { tablets: 'Count' })} (Pack of ${item.count})`),
      },
      externalIds: item.barcodes.length > 0 ? { eans: { displayValues: item.barcodes } } : null,
    }),
    offersV2: { listings: listings(row).map((entry) => requested('offersV2.listings', entry)) },
  };
}

function refuse(response, status, type, reason) {
  response.status(status).json({ type, reason, message: `The request was refused: ${reason}.` });
}

const invalid = (response, reason = 'FieldValidationFailed') =>
  refuse(response, 400, 'ValidationException', reason);

const notFound = (response) =>
  response.status(404).json({ type: 'ResourceNotFoundException', message: 'Nothing was found.' });

function tokenRoute(path, { encoding, scope, token }) {
  return Router().post(path, (request, response) => {
    const body = request.body ?? {};
    if (!request.is(encoding) || body.grant_type !== 'client_credentials' || body.scope !== scope) {
      return response.status(400).json({ error: 'invalid_request' });
    }
    if (!isText(body.client_id) || !isText(body.client_secret)) {
      return response.status(401).json({ error: 'invalid_client' });
    }
    response.json({ access_token: token, token_type: 'bearer', expires_in: 3600 });
  });
}

function checkCall(request, response, next) {
  if (!AUTHORIZATION.test(request.get('authorization'))) {
    return refuse(response, 401, 'UnauthorizedException', 'InvalidToken');
  }
  if (!request.is('json')) return invalid(response, 'CannotParse');
  if (!isText(request.body.partnerTag)) return invalid(response, 'InvalidPartnerTag');
  if (request.get('x-marketplace') !== MARKETPLACE) return invalid(response);
  if (!Array.isArray(request.body.resources ?? [])) return invalid(response);
  next();
}

export function amazon({ shelf, slowly }) {
  const api = Router().use('/catalog/v1', checkCall, slowly);

  api.post('/catalog/v1/searchItems', ({ body }, response) => {
    const text = [body.brand, body.title, body.keywords].filter(isText).join(' ');
    const size = wholeNumber(body.itemCount ?? 10, 1, 100);
    const page = wholeNumber(body.itemPage ?? 1, 1, 10);
    if (!text || !size || !page) return invalid(response);
    const items = shelf
      .search(text, { size: Math.min(size, 10), page: page - 1 })
      .filter((row) => row.inStock || body.availability === 'IncludeOutOfStock')
      .map((row) => toItem(row, body));
    if (items.length === 0) return notFound(response);
    response.json({ searchResult: { items, totalResultCount: items.length } });
  });

  api.post('/catalog/v1/getItems', ({ body }, response) => {
    const { itemIds } = body;
    if (!Array.isArray(itemIds) || !wholeNumber(itemIds.length, 1, 10)) return invalid(response);
    const find = (itemId) => shelf.find(/^B0(\d+)$/.exec(itemId)?.[1]);
    // Items do not come back in the order asked for.
    const rows = itemIds.map(find).filter(Boolean).reverse();
    if (rows.length === 0) return notFound(response);
    const errors = itemIds
      .filter((itemId) => !find(itemId))
      .map((itemId) => ({ code: 'InvalidParameterValue', message: `No item has id ${itemId}.` }));
    response.json({
      itemsResult: { items: rows.map((row) => toItem(row, body)) },
      errors: errors.length > 0 ? errors : undefined,
    });
  });

  return {
    'creatorsapi.amazon': api,
    'api.amazon.co.uk': tokenRoute('/auth/o2/token', {
      encoding: 'json',
      scope: 'creatorsapi::default',
      token: 'sample-v3',
    }),
    'creatorsapi.auth.eu-south-2.amazoncognito.com': tokenRoute('/oauth2/token', {
      encoding: 'urlencoded',
      scope: 'creatorsapi/default',
      token: 'sample-v2',
    }),
  };
}
