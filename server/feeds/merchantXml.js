import { createReadStream } from 'node:fs';
import { SaxesParser } from 'saxes';
import { fileError, MAX_ROW_BYTES } from './files.js';

const ITEM_TAGS = new Set(['item', 'entry']);
const MAX_DEPTH = 32;
const SHIPPING_PARTS = ['country', 'region', 'service', 'price'];

/** A `<g:shipping>` element in the form that a tab-separated feed gives it: "IN:::49 INR". */
function shippingText(parts) {
  const region =
    parts.region ?? parts.postal_code ?? parts.location_id ?? parts.location_group_name;
  return SHIPPING_PARTS.map((name) => ({ ...parts, region })[name] ?? '').join(':');
}

/**
 * Streams a Google Merchant feed (RSS or Atom) as `{ line, fields }`, like `readTable`. Only an
 * item's own children that `isWanted` are fields, so a nested shipping price is never its price.
 */
export async function* readMerchantXml(file, { isWanted }) {
  const parser = new SaxesParser();
  const ready = [];
  let depth = 0;
  let item;
  let text = '';
  let parts;
  let lastTagAt = 0;

  const refuse = (problem) => {
    throw fileError(file, `line ${item?.line ?? parser.line}: ${problem}`);
  };
  const localName = ({ name }) => name.slice(name.indexOf(':') + 1).toLowerCase();

  function setField(name, value) {
    const earlier = item.fields[name];
    if (earlier === undefined) item.fields[name] = value;
    else if (name === 'shipping') item.fields[name] = `${earlier},${value}`;
    else if (/price|availability|pin/.test(name) && earlier !== value) {
      item.problem = `the item has two different <${name}> values`;
    }
  }

  parser.on('error', (error) => refuse(`the XML is broken or cut off (${error.message})`));
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', (tag) => {
    if (++depth > MAX_DEPTH) refuse('the XML is nested too deeply');
    if (!item && ITEM_TAGS.has(localName(tag))) {
      item = { line: parser.line, fields: {}, depth, start: parser.position };
    }
    if (depth === item?.depth + 1) parts = {};
    text = '';
    lastTagAt = parser.position;
  });
  parser.on('closetag', (tag) => {
    const level = depth-- - item?.depth;
    const name = localName(tag);
    if (level === 0) {
      const { line, fields, problem } = item;
      ready.push({ line, fields, problem });
      item = undefined;
    } else if (level === 2) {
      parts[name] = text.trim();
    } else if (level === 1 && isWanted(name)) {
      const isNested = Object.keys(parts).length > 0;
      const value = text.trim() || (tag.attributes.href ?? '');
      // The copy lets go of the whole chunk of the file that the value is a slice of.
      if (!isNested) setField(name, Buffer.from(value).toString());
      else if (name === 'shipping') setField(name, shippingText(parts));
      else item.problem = `<${name}> holds other elements where text was expected`;
    }
    text = '';
  });

  for await (const chunk of createReadStream(file, 'utf8')) {
    parser.write(chunk);
    if (parser.position - (item?.start ?? lastTagAt) > MAX_ROW_BYTES) {
      refuse(`an item is over the limit of ${MAX_ROW_BYTES / 1024} kB`);
    }
    yield* ready.splice(0);
  }
  parser.close();
}
