import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { array, lazy, number, object, string } from 'yup';
import { STORES } from '../../rules/stores.js';
import { OperatorError } from '../errors.js';

export const QUICK_STORE_IDS = STORES.filter(({ type }) => type === 'quick').map(({ id }) => id);
const ZONES = ['metro', 'other', 'remote'];

const anObject = (shape) =>
  object(shape)
    .typeError('${path} must be an object')
    .noUnknown('${path} has an unknown entry: ${unknown}');
const eachOf = (keys, schema) => anObject(Object.fromEntries(keys.map((key) => [key, schema])));
const aList = (schema) => array(schema).typeError('${path} must be a list');

const PREFIX_MESSAGE = '${path} must be the first 1 to 6 digits of a PIN, in quotes';
const prefixes = aList(
  string()
    .typeError(PREFIX_MESSAGE)
    .matches(/^[1-9]\d{0,5}$/, PREFIX_MESSAGE),
);

const city = anObject({
  prefixes: prefixes.required(),
  stores: aList(string().oneOf(QUICK_STORE_IDS)).required(),
});
const coverageSchema = lazy((table) => eachOf(Object.keys(table ?? {}), city).label('the table'));

const count = (max) => number().typeError('${path} must be a number').integer().min(1).max(max);
const duration = anObject({ minutes: count(1440), days: count(60) })
  .nullable()
  .test(
    'one unit',
    '${path} must have either minutes or days',
    (value) => value == null || Object.keys(value).length === 1,
  );
const typicalSchema = anObject({
  zones: eachOf(ZONES, prefixes).required(),
  stores: eachOf(
    STORES.map(({ id }) => id),
    eachOf(ZONES, duration),
  ).required(),
}).label('the table');

/** The operator's copy of a table if `dataDir` has one, else the shipped one. */
function readTable(name, schema, dataDir) {
  const copy = dataDir && path.join(dataDir, name);
  const file = copy && existsSync(copy) ? copy : fileURLToPath(new URL(name, import.meta.url));
  try {
    const table = JSON.parse(new TextDecoder().decode(readFileSync(file)));
    return schema.validateSync(table, { strict: true });
  } catch (cause) {
    throw new OperatorError(`Cannot use ${file}: ${cause.message}`, { cause });
  }
}

export const readCoverage = (dataDir) => readTable('coverage.json', coverageSchema, dataDir);

export const readTypicalTimes = (dataDir) =>
  readTable('typical-times.json', typicalSchema, dataDir);
