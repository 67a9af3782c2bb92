import { Router } from 'express';
import { htmlPage, isText, wholeNumber } from './http.js';
import {
  conditional,
  container,
  countedAs,
  flavourPhrase,
  join,
  metricPack,
  rupees,
  slug,
  titleCase,
} from './wording.js';

const size = (item) => metricPack(item, { g: 'gm', l: 'ltr' });
const range = (paise) => ({ min: rupees(paise), max: rupees(paise), currency_code: 'INR' });

function name(item) {
  const isMedicine = item.categoryId === 'medicines';
  const line = isMedicine ? item.line.replace(item.brand, item.brand.toUpperCase()) : item.line;
  const pack = countedAs(item) ? `${item.amount}'${isMedicine ? 'S' : 's'}` : size(item);
  return join([line, item.flavour && `- ${flavourPhrase(item)}`, pack]);
}

function toItem({ item, id, price, mrp, inStock }) {
  const counted = countedAs(item);
  const [amount, unit] = size(item).split(' ');
  const packaging = titleCase(container(item));
  return {
    type: 'product',
    uid: id,
    item_code: String(id).slice(2),
    name: name(item),
    slug: `${slug(name(item).replace("'", ''))}-${id}`,
    brand: { name: 'Netmeds' },
    _custom_json: { brand: item.brand },
    sellable: inStock,
    price: { effective: range(price), marked: range(mrp) },
    medias: [],
    attributes: {
      marketername: item.maker,
      manufacturername: item.maker,
      'mstar-packlabel': `${counted ? `${amount} ${counted}(s)` : size(item)} in a ${packaging}`,
      packsize: amount,
      packsizeunit: counted ? 'S' : unit.toUpperCase(),
      packagetype: packaging,
      'mstar-bestprice': rupees(conditional(price)),
      // The misspelling is the store's.
      'mstar-rxrequired': item.prescription ? 'Rx required' : 'Rx not requried',
    },
  };
}

export function netmeds({ shelf, slowly }) {
  const site = Router();

  site.get('/ext/search/application/api/v1.0/products', slowly, ({ query }, response) => {
    const pageSize = wholeNumber(query.page_size ?? 12, 1, 50);
    if (!isText(query.q) || !pageSize) return response.status(400).json({ message: 'Bad query' });
    const products = shelf.search(query.q, { size: pageSize }).map(toItem);
    const banners = products.length > 0 ? [{ type: 'banner', name: 'Offers of the week' }] : [];
    response.json({
      items: [...banners, ...products],
      page: { type: 'cursor', has_next: false, item_total: products.length },
      filters: [],
      sort_on: [],
      meta: {},
    });
  });

  // The storefront answers every unknown path with a page, and status 200.
  site.get('/{*path}', (request, response) => response.send(htmlPage('<div id="app"></div>')));

  return { 'www.netmeds.com': site };
}
