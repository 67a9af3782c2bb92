import { Router } from 'express';
import { digest, roll } from '../model/dice.js';
import { isText, wholeNumber } from './http.js';
import { conditional, join, metricPack, percentOff, rupees, slug, titleCase } from './wording.js';

const FREE_SHIPPING_FROM_PAISE = 50_000;
const MAX_QUERY_LENGTH = 80;

const CATEGORY_PATHS = {
  vitamins: 'Health Care>Health Supplements>Vitamin Supplement',
  minerals: 'Health Care>Health Supplements>Vitamin Supplement',
  protein: 'Health Care>Health Supplements>Protein Supplement',
  fitness: 'Health Care>Health Supplements>Sports Nutrition',
  ayurveda: 'Health Care>Ayurveda',
  medicines: 'Health Care>Medicines & Treatment',
  skincare: 'Beauty and Grooming>Skin Care',
  other: 'Home & Kitchen',
};

const money = (paise) => ({ amount: rupees(paise), currency: 'INR' });

function title(item) {
  const brand = roll('capitals', item.brand) < 0.5 ? item.brand.toUpperCase() : item.brand;
  const size = metricPack(item, { tablets: 'Tablets', capsules: 'Capsules', l: 'L' });
  const pack = item.count > 1 ? `${item.count} x ${size}` : size;
  return `${item.line.replace(item.brand, brand)}  (${join([pack, titleCase(item.flavour)], ', ')})`;
}

function toProduct(row, affiliateId) {
  const { item, price, mrp, inStock } = row;
  const productId = `VSLSAMPL${row.id}`;
  const path = `${slug(item.name)}/p/itm${digest('itm', row.id).slice(0, 13)}`;
  const query = new URLSearchParams({ pid: productId, affid: affiliateId });
  return {
    productBaseInfoV1: {
      productId,
      title: title(item),
      productBrand: item.brand,
      imageUrls: {},
      maximumRetailPrice: money(mrp),
      flipkartSellingPrice: money(price),
      flipkartSpecialPrice: item.reach === 'narrow' ? null : money(conditional(price)),
      discountPercentage: percentOff(row),
      productUrl: `http://dl.flipkart.com/dl/${path}?${query}`,
      inStock,
      codAvailable: true,
      offers: item.reach === 'narrow' ? [] : ['Extra 15% off with a partner bank card'],
      categoryPath: CATEGORY_PATHS[item.categoryId],
      attributes: { size: '', color: '', storage: '', sizeUnit: '', displaySize: '' },
    },
    productShippingInfoV1: {
      shippingCharges: money(price < FREE_SHIPPING_FROM_PAISE ? 4000 : 0),
      estimatedDeliveryTime: '',
      sellerName: 'Sample Seller',
    },
  };
}

function isAcceptedQuery({ query: { query }, originalUrl }) {
  const hasPlusForSpace = originalUrl.includes('+');
  return (
    isText(query) &&
    query.length <= MAX_QUERY_LENGTH &&
    !/[()[\]{}/|]/.test(query) &&
    !hasPlusForSpace
  );
}

export function flipkart({ shelf, slowly }) {
  const api = Router();

  api.use((request, response, next) => {
    if (request.get('fk-affiliate-id') && request.get('fk-affiliate-token')) return next();
    response.status(401).json({ error: 'Affiliate id and token are required.' });
  });

  api.get('/affiliate/1.0/search.json', slowly, (request, response) => {
    const size = wholeNumber(request.query.resultCount ?? 5, 1, 10);
    if (!size || !isAcceptedQuery(request)) {
      return response.status(400).json({ error: 'The query cannot be used.' });
    }
    const rows = shelf.search(request.query.query, { size });
    response.json({ products: rows.map((row) => toProduct(row, request.get('fk-affiliate-id'))) });
  });

  api.get('/affiliate/1.0/product.json', slowly, (request, response) => {
    const row = shelf.find(/^VSLSAMPL(\d+)$/.exec(request.query.id)?.[1]);
    if (!row) return response.status(404).json({ error: 'No product has this id.' });
    response.json(toProduct(row, request.get('fk-affiliate-id')));
  });

  return { 'affiliate-api.flipkart.net': api };
}
