import { Router } from 'express';
import { between } from '../model/dice.js';
import { htmlPage, isText, nextData } from './http.js';
import {
  conditional,
  countedAs,
  inPounds,
  isPowder,
  join,
  metricPack,
  percentOff,
  rupees,
  slug,
} from './wording.js';

const PAGE_SIZE = 24;

const CATEGORY_NAMES = {
  vitamins: 'Vitamins',
  minerals: 'Minerals',
  protein: 'Proteins',
  fitness: 'Workout Essentials',
  ayurveda: 'Ayurveda & Herbs',
  skincare: 'Skin Care',
  other: 'Accessories',
};

function size(item) {
  if (isPowder(item)) return inPounds(item);
  return item.unit === 'tablets' ? `${item.amount} tablet(s)` : item.packSize;
}

function attributes(item) {
  const values = [
    { nm: 'gen-pro-siz', dis_nm: 'Weight', val: !countedAs(item) && metricPack(item) },
    { nm: 'gen-sn-flv', dis_nm: 'Flavour', val: item.flavour },
    { nm: 'gen-pro-ser-pck', dis_nm: 'Number of Servings', val: item.servings?.toString() },
  ];
  return [{ values: values.filter(({ val }) => val) }];
}

function toVariant(row) {
  const { item, id } = row;
  const line = item.line.replace(/^HK Vitals/, 'HealthKart $&').replace(/ (Tablet|Capsule)$/, '');
  return {
    id,
    nm: `${line}, ${join([size(item), item.flavour])}`,
    spName: line,
    brName: item.brand,
    catName: CATEGORY_NAMES[item.categoryId],
    mrp: rupees(row.mrp),
    offer_pr: rupees(row.price),
    discount: percentOff(row),
    loyaltyPrice: rupees(conditional(row.price)),
    oos: !row.inStock,
    ordrEnbld: true,
    m_img: null,
    urlFragment: `/${slug(line)}/SP-${between([10_000, 99_999], 'family', line)}`,
    navKey: `VRNT-${id}`,
    pk_type: null,
    grps: attributes(item),
  };
}

export function healthkart({ shelf, slowly }) {
  const site = Router().get('/search', slowly, ({ query }, response) => {
    const rows = isText(query.txtQ) ? shelf.search(query.txtQ, { size: PAGE_SIZE }) : [];
    const variants = rows.map(toVariant);
    const catL2ResultsSSRData = { exception: false, total_variants: variants.length, variants };
    response.send(
      htmlPage(`<div id="__next"></div>${nextData('/search', { catL2ResultsSSRData })}`),
    );
  });

  return { 'www.healthkart.com': site };
}
