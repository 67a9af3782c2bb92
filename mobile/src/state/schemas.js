import { array, boolean, number, object, string } from 'yup';

export const momentSchema = string().test(
  'moment',
  (value) => value == null || !Number.isNaN(Date.parse(value)),
);

/** The parts of a Product that screens draw. */
export const productSchema = object({
  id: string().required(),
  name: string().required(),
  brand: string().nullable(),
  categoryId: string().required(),
  packSize: string().nullable(),
  servings: number().nullable(),
  imageUrl: string().nullable(),
  isMedicine: boolean(),
  quantity: object({ amount: number().required(), unit: string().required() }).nullable(),
});

/** A product without its prices, which hold for one PIN and one moment and so are not kept. */
export const withoutPrices = (product) =>
  Object.fromEntries(Object.keys(productSchema.fields).map((key) => [key, product[key]]));

const linkSchema = string()
  .required()
  .matches(/^https:\/\//);

const offerSchema = object({
  productId: string().required(),
  storeId: string().required(),
  price: number().positive().required(),
  mrp: number().required(),
  etaMinutes: number().nullable(),
  etaLabel: string().required(),
  inStock: boolean().required(),
  url: linkSchema,
  title: string().nullable(),
  unitPrice: object({ amount: number().required(), per: string().required() }).nullable(),
  fees: object({ delivery: number().nullable() }).nullable(),
  fetchedAt: momentSchema.required(),
  freshUntil: momentSchema.required(),
  keepUntil: momentSchema.nullable(),
  deliverBy: momentSchema.nullable(),
  notices: array(string().required()).required(),
});

/** What one store said: a line of the `/offers` stream. */
export const answerSchema = object({
  storeId: string().required(),
  status: string().required(),
  searchUrl: linkSchema.optional(),
  offer: offerSchema.nullable(),
});
