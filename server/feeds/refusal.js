import { plainText } from '../catalogue/text.js';

const QUOTED_LENGTH = 40;

/** Thrown for a row that cannot be taken. It is no Error, since a feed may throw a million. */
export class Refusal {
  /** `cause` is the short heading that refusals are counted under; `detail` is about this row. */
  constructor(cause, detail) {
    this.cause = cause;
    this.reason = detail ? `${cause}: ${detail}` : cause;
  }
}

export function refuse(cause, detail) {
  throw new Refusal(cause, detail);
}

export const quote = (value) =>
  `"${plainText(value.slice(0, QUOTED_LENGTH))}${value.length > QUOTED_LENGTH ? '…' : ''}"`;
