import { Router } from 'express';
import { barcodeSchema, normaliseBarcode } from '../../rules/barcode.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { QUERY_MAX_LENGTH, QUERY_MIN_LENGTH } from '../../rules/search.js';
import { RequestError } from '../errors.js';
import { checked, pageSchema, text } from './params.js';

const MAX_IDS = 50;

function choice(name, values) {
  const message = `${name} must be one of ${values.join(', ')}.`;
  return text(message).oneOf(values, message);
}

const categorySchema = choice('category', CATEGORY_IDS);
const sortSchema = choice('sort', ['price', 'name']);
const snapshotSchema = text('snapshot must be the value that the first page gave.').notRequired();

const QUERY_MESSAGE = `q must have from ${QUERY_MIN_LENGTH} to ${QUERY_MAX_LENGTH} characters.`;
const querySchema = text(QUERY_MESSAGE)
  .max(QUERY_MAX_LENGTH, QUERY_MESSAGE)
  .test('long enough', QUERY_MESSAGE, (query) => query?.trim().length >= QUERY_MIN_LENGTH);

const IDS_MESSAGE = `ids must list from 1 to ${MAX_IDS} product ids, separated by commas.`;
const idsSchema = text(IDS_MESSAGE).test(
  'few enough',
  IDS_MESSAGE,
  (ids) => ids?.split(',').length <= MAX_IDS,
);

export function productRoutes({ browse, catalogue, params, mayAskStores }) {
  async function category({ query }, response) {
    const page = await browse.category({
      categoryId: checked(categorySchema, query.category),
      sort: checked(sortSchema, query.sort || 'price'),
      page: checked(pageSchema, query.page || undefined),
      snapshot: checked(snapshotSchema, query.snapshot),
      place: params.optionalPlace(query.pin),
    });
    response.json(page);
  }

  async function search({ query }, response) {
    const page = await browse.search({
      text: checked(querySchema, query.q).trim(),
      page: checked(pageSchema, query.page || undefined),
      place: params.optionalPlace(query.pin),
      submitted: query.submit === '1',
      mayAsk: mayAskStores(response),
    });
    response.json(page);
  }

  async function prices({ query }, response) {
    const ids = checked(idsSchema, query.ids).split(',');
    response.json({ items: await browse.prices(ids, params.optionalPlace(query.pin)) });
  }

  function byBarcode(request, response) {
    const code = normaliseBarcode(checked(barcodeSchema, request.params.code));
    const { product, name } = catalogue.byBarcode(code) ?? {};
    if (!product) throw new RequestError(404, 'not_found', 'Product not found.', { name });
    response.json(product);
  }

  async function detail(request, response) {
    const place = params.optionalPlace(request.query.pin);
    response.json(await browse.detail(params.product(request.params.id), place));
  }

  return Router()
    .get('/products', category)
    .get('/products/search', search)
    .get('/products/prices', prices)
    .get('/products/by-barcode/:code', byBarcode)
    .get('/products/:id', detail);
}
