import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { PROMISES } from '../model/delivery.js';
import { isText, wholeNumber } from './http.js';
import {
  container,
  countedAs,
  dueDate,
  flavourPhrase,
  isPowder,
  join,
  metricPack,
  rupees,
  slug,
  titleCase,
} from './wording.js';

const TOKEN = 'sample-guest-token';
const NO_PROMISE = { name: null, value: null };

const size = (item) => metricPack(item, { g: 'gm', l: 'Litre' });

function name(item) {
  const isMedicine = item.categoryId === 'medicines';
  const line = isMedicine ? item.line.replace(/^(\w+) (\d+ Tablet)/, '$1-$2') : item.line;
  const product = join([line, flavourPhrase(item)]);
  if (!countedAs(item)) return `${product}${isMedicine ? '' : ','} ${size(item)}`;
  if (container(item) === 'strip') return `${product} ${item.amount}'s`;
  return `${product}, ${item.amount} ${titleCase(item.unit)}`;
}

function labels({ item, isAdvert }) {
  const counted = countedAs(item);
  const pack = counted
    ? `${item.amount} ${counted}`
    : join([size(item), isPowder(item) && 'Powder']);
  const all = [isAdvert && 'AD', item.prescription && 'Rx', pack, item.flavour];
  return [...all.filter(Boolean), titleCase(container(item))];
}

function turnaround(promise) {
  if (promise.minutes) {
    const minutes = promise.minutes % 60;
    const value = join([`${Math.floor(promise.minutes / 60)} hrs`, minutes && `${minutes} mins`]);
    return { name: 'EXPRESS', value };
  }
  if (promise.days === 1) return { name: 'NEXT_DAY', value: `Tom. ${promise.hour - 12}:00 PM` };
  const { weekday, day, month } = dueDate(promise);
  return { name: 'COURIER', value: `${weekday}, ${day} ${month}` };
}

function toProduct(row, spot) {
  const { item, id, price, mrp } = row;
  const isDeliverable = row.inStock && spot.served;
  return {
    id,
    sku: `${slug(item.brand).replaceAll('-', '').slice(0, 3).toUpperCase()}${id}`,
    name: name(item),
    brand: item.categoryId === 'medicines' ? null : item.brand,
    urlKey: slug(name(item)),
    price: rupees(mrp),
    specialPrice: price < mrp ? rupees(price) : null,
    // With no PIN everything reads as in stock.
    status: isDeliverable || !spot.pin ? 'in-stock' : 'out-of-stock',
    isPrescriptionRequired: Number(item.prescription),
    thumbnail: null,
    merchandisingText: row.isAdvert ? 'AD' : null,
    additionalDetails: { labels: labels(row) },
    tatResponse: isDeliverable ? turnaround(PROMISES.apollo(item, spot)) : NO_PROMISE,
  };
}

export function apollo({ shelf, geography, slowly, wrongPin }) {
  const gateway = Router();

  gateway.get('/auth-service/accessToken', (request, response) => {
    response.json({ accessToken: TOKEN, deviceId: randomUUID() });
  });

  gateway.get('/serviceability-api/v1/geocode/serviceable', ({ query }, response) => {
    if (!isText(query.pincode)) return response.status(400).json({ success: false });
    const spot = geography.atPin(wrongPin() ?? query.pincode);
    const data = {
      pincode: spot.pin,
      isServiceable: spot.served,
      isHyperlocalServiceable: spot.zone === 'metro',
      isCourierServiceable: spot.served,
    };
    response.json({ success: true, data: { data } });
  });

  gateway.post('/search-service/v5/fullSearch', slowly, (request, response) => {
    if (request.get('authorization') !== TOKEN) {
      return response.status(401).json({ message: 'Unauthorized' });
    }
    const { query, pincode, ...paging } = request.body ?? {};
    const page = wholeNumber(paging.page, 1, 100);
    const pageSize = wholeNumber(paging.productsPerPage, 1, 100);
    const isFromSite = request.get('x-source-service') === 'PHARMA_AP_IN';
    if (!isFromSite || !isText(query) || typeof pincode !== 'string' || !page || !pageSize) {
      return response.json({ errorCode: 1, errorMsg: 'The request is not valid', data: null });
    }
    const spot = geography.atPin(pincode);
    const products = shelf
      .search(query, { spot, size: pageSize, page: page - 1 })
      .map((row) => toProduct(row, spot));
    response.json({
      errorCode: 0,
      data: { totalProducts: products.length, productDetails: { products } },
    });
  });

  return { 'apigateway.apollo247.in': gateway };
}
