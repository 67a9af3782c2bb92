import { Router } from 'express';
import { HOUR_MS } from '../../../rules/time.js';
import { PROMISES } from '../model/delivery.js';
import { between } from '../model/dice.js';
import { cookiesOf, htmlPage, isText, jsonScript, nextData, wholeNumber } from './http.js';
import {
  conditional,
  container,
  countedAs,
  decimal,
  dueAt,
  dueDate,
  flavourPhrase,
  isPowder,
  join,
  metricPack,
  percentOff,
  slug,
  titleCase,
} from './wording.js';

const MUMBAI_PIN = '400001';
const PAGE_SIZE = 20;
const PAGE_PATHS = { 1: '/online-medicine-order', 2: '/health-care/products' };

const productType = (item) => (item.categoryId === 'medicines' || item.prescription ? 1 : 2);
const hasCoupon = (item) => item.reach !== 'narrow';
const advertisedPrice = ({ item, price }) => (hasCoupon(item) ? conditional(price) : price);

function name(item) {
  const counted = countedAs(item);
  let line = counted ? item.line.replace(new RegExp(` ${counted}s?$`), '') : item.line;
  if (item.categoryId === 'medicines' && counted) line = line.replace(/(\d+)( mg)?$/, '$1mg');
  const pack = `${container(item)} of ${metricPack(item, { g: 'gm' })}`;
  return titleCase(join([line, flavourPhrase(item), pack]));
}

function measurementUnit(item) {
  const counted = countedAs(item);
  const size = counted
    ? `${item.amount} ${counted}(s)`
    : join([metricPack(item).replace(' ', ''), isPowder(item) && 'Powder']);
  return `${size} in ${titleCase(container(item))}`;
}

const describe = ({ item, id, inStock }) => ({
  productId: id,
  name: name(item),
  slug: `${slug(name(item))}-${id}`,
  productType: productType(item),
  manufacturer: item.maker.toUpperCase(),
  measurementUnit: measurementUnit(item),
  damImages: null,
  isAvailable: inStock,
  productAvailabilityFlags: { isAvailable: inStock, notifyMe: !inStock },
  productTierAttributes: inStock
    ? { type: 5, text: 'In Stock' }
    : { type: 2, text: 'Out of Stock' },
});

const toSearchRow = (row) => ({
  ...describe(row),
  mrp: null,
  salePrice: null,
  mrpDecimal: decimal(row.mrp),
  salePriceDecimal: decimal(advertisedPrice(row)),
  discountPercent: String(percentOff({ price: advertisedPrice(row), mrp: row.mrp })),
  isRxRequired: Number(row.item.prescription),
  images: [],
});

function productPage(row) {
  const { item } = row;
  const salePrice = decimal(advertisedPrice(row));
  const productDetails = {
    ...describe(row),
    consumerBrandName: item.brand.toUpperCase(),
    isRxRequired: item.prescription,
    costPrice: decimal(row.mrp),
    salePrice,
    assuredDiscountPrice: hasCoupon(item) ? decimal(row.price) : null,
    isBestOfferApplied: hasCoupon(item),
  };
  const coupon = { promoCode: 'SAMPLE15', title: 'Save 15% more', couponMrpThreshold: '1200' };
  const linkedData = {
    '@type': 'Product',
    name: productDetails.name,
    offers: { '@type': 'Offer', price: salePrice, priceCurrency: 'INR' },
  };
  const pageProps = { productDetails, bestOfferDetails: hasCoupon(item) ? coupon : null };
  return htmlPage(
    jsonScript('type="application/ld+json"', linkedData) +
      nextData(`${PAGE_PATHS[productType(item)]}/[slug]`, pageProps),
  );
}

function estimate(promise) {
  const { weekday, day, month } = dueDate(promise);
  return {
    text: 'Delivery by ',
    time: `${weekday} ${day} ${month}, before ${promise.hour - 12}:00 pm`,
    minEddTime: new Date(dueAt(promise) - 12 * HOUR_MS).toISOString(),
    maxEddTime: new Date(dueAt(promise)).toISOString(),
    deliverySpeed: 'STANDARD',
    quickDeliveryEnabled: false,
  };
}

export function pharmeasy({ shelf, geography, slowly }) {
  const site = Router();

  // A call that names no PIN, or one that is not served, is answered for Mumbai without a word.
  function spotOf(request) {
    const spot = geography.atPin(cookiesOf(request)['X-Pincode'] ?? request.get('x-pincode'));
    return spot.served ? spot : geography.atPin(MUMBAI_PIN);
  }

  site.get('/api/app/fetchPincodeDetails', ({ query }, response) => {
    const spot = geography.atPin(query.pincode);
    if (!spot.served) return response.json({ status: 1, data: {} });
    const id = between([1, 9999], 'city', spot.cityName);
    const cityAttributes = { id, name: spot.cityName, isMedicine: true, isEcommerce: true };
    response.json({ status: 1, data: { cityAttributes } });
  });

  site.get('/api/search/search', slowly, (request, response) => {
    const page = wholeNumber(request.query.page, 1, 100);
    if (!isText(request.query.q) || !page) return response.status(400).json({ status: 0 });
    const options = { spot: spotOf(request), size: PAGE_SIZE, page: page - 1 };
    const rows = shelf.search(request.query.q, options);
    const brands = rows
      .slice(1, 2)
      .map(({ item }) => ({ productType: 0, name: item.brand, slug: slug(item.brand) }));
    response.json({ status: 1, data: { products: [...brands, ...rows.map(toSearchRow)] } });
  });

  for (const [type, path] of Object.entries(PAGE_PATHS)) {
    site.get(`${path}/:slug`, slowly, (request, response, next) => {
      const row = shelf.find(request.params.slug.split('-').at(-1), spotOf(request));
      if (!row || productType(row.item) !== Number(type)) return next();
      response.send(productPage(row));
    });
  }

  site.get('/api/otc/fetchOtcEdd/:id', (request, response) => {
    const spot = spotOf(request);
    const row = shelf.find(request.params.id, spot);
    response.json({ edd: row?.inStock ? estimate(PROMISES.pharmeasy(row.item, spot)) : {} });
  });

  return { 'pharmeasy.in': site };
}
