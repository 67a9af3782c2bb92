const names = (text) => text.trim().split(/\s+/);

/** The header names of each field, best first. Underscores, dots and a "g:" prefix are ignored. */
const COLUMNS = {
  id: names('id sku listing_id offer_id product_id item_id sku_id asin fsn'),
  store: names('store store_id store_name retailer merchant platform'),
  title: names('title product_title product_name item_name name product item medicine_name'),
  brand: names('brand brand_name vendor manufacturer'),
  pack: names('pack pack_size pack_size_label packing net_quantity size'),
  flavour: names('flavour flavor'),
  variant: names('variant variant_name'),
  strength: names('strength'),
  multipack: names('multipack'),
  bundle: names('is_bundle'),
  attributes: names('param'),
  salePrice: names(`
    sale_price selling_price offer_price discounted_price discount_price discounted_selling_price
    special_price`),
  price: names('price regular_price current_price'),
  mrp: names('mrp maximum_retail_price list_price old_price original_price actual_price'),
  salePeriod: names('sale_price_effective_date'),
  currency: names('currency currency_id currency_code'),
  url: names('url link product_url product_link'),
  imageUrl: names('image_link image_url image picture'),
  categoryHint: names('category_hint category product_type google_product_category type_prefix'),
  barcode: names('barcode gtin ean upc ean_13 gtin_13 ean_code'),
  pins: names(`
    pin pins pincode pincodes pin_prefix pin_prefixes postal_code postal_codes postcode zip zip_code
    delivery_pin delivery_pincode serviceable_pincodes`),
  region: names('city state region'),
  delivery: names('delivery_time delivery eta delivery_eta eta_label delivery_estimate'),
  deliveryMinutes: names('eta_minutes eta_mins eta_min delivery_minutes delivery_time_minutes'),
  deliveryHours: names('eta_hours delivery_hours delivery_time_hours'),
  deliveryDays: names('eta_days delivery_days delivery_time_days'),
  stock: names('availability in_stock stock available stock_status is_available'),
  soldOut: names('out_of_stock sold_out'),
  fee: names('fee delivery_fee delivery_charge shipping_fee shipping_cost shipping_charge'),
  shipping: names('shipping'),
  captured: names('captured captured_at captured_on fetched_at scraped_at price_date date'),
  prescription: names('prescription prescription_required rx rx_required'),
  condition: names('condition'),
};

const plainName = (name) =>
  name
    .replace(/^g:/, '')
    .replace(/^shipping\(.*/, 'shipping')
    .replace(/[^a-z0-9]/g, '')
    .replace(/(?<=price|mrp|fee)(?:in)?(?:inr|rs|rupees)$/, '');

const FIELDS = new Map(
  Object.entries(COLUMNS).flatMap(([field, known]) =>
    known.map((name, preference) => [plainName(name), { field, preference }]),
  ),
);

export const isKnownColumn = (name) => FIELDS.has(plainName(name));

/** `{ columns, repeated }`: the header name to read for each field, and any that is there twice. */
export function mapColumns(header) {
  const columns = {};
  const known = header
    .map((name) => ({ name, ...FIELDS.get(plainName(name)) }))
    .filter(({ field }) => field)
    .sort((a, b) => a.preference - b.preference);
  for (const { field, name } of known) columns[field] ??= name;
  const repeated = Object.values(columns).find(
    (name) => name !== columns.shipping && header.indexOf(name) !== header.lastIndexOf(name),
  );
  return { columns, repeated };
}

/** "feed", "barcodes", or undefined if this is not the header of either. */
export function kindOfHeader(header) {
  const { columns } = mapColumns(header);
  if (!columns.title) return undefined;
  if (columns.price || columns.salePrice) return 'feed';
  // A feed whose price column has an unknown name must not pass for a barcode list.
  const hasPrices = header.some((name) => /price|cost|rate|amount/.test(name));
  return columns.barcode && !hasPrices ? 'barcodes' : undefined;
}
