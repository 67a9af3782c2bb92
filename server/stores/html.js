import { Parser } from 'htmlparser2';

/** The words of an HTML fragment, on one line, with no tags, entities or control characters. */
export function plainText(html) {
  let text = html;
  if (/[<&]/.test(html)) {
    text = '';
    const onopentag = (name) => (text += ['br', 'p', 'div', 'li'].includes(name) ? ' ' : '');
    new Parser({ onopentag, ontext: (part) => (text += part) }).end(html);
  }
  return text
    .replace(/[\p{Format}\p{Surrogate}]/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

/** The parsed `__NEXT_DATA__` script of a Next.js page, or undefined if it has none. */
export function nextData(html) {
  let inside = false;
  let json = '';
  const parser = new Parser({
    onopentag(name, { id }) {
      inside = name === 'script' && id === '__NEXT_DATA__';
      // Reading on would take quadratic time in a page of tags that never close.
      if (!inside) parser.pause();
    },
    ontext: (part) => (json += inside ? part : ''),
    onclosetag: () => parser.pause(),
  });
  // Starting at the script skips the page's markup, which is most of the work.
  const marker = html.search(/\sid=["']__NEXT_DATA__["']/);
  if (marker === -1) return undefined;
  parser.write(html.slice(html.lastIndexOf('<', marker)));
  return json ? JSON.parse(json) : undefined;
}
