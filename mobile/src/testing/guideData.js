import { GUIDE_ANSWER, VITAMIN_D } from './fixedData';

/** The stand-in's answer, with its product names resolved as the server resolves them. */
export const RESOLVED_ANSWER = {
  ...GUIDE_ANSWER,
  source: 'model',
  products: [VITAMIN_D],
  unresolvedNames: ['Unknown Tonic'],
};

/** Makes `/guide` wait, and gives the function that lets it answer. */
export function holdAnswer(standIn) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  standIn.on('/guide', () => held);
  return () => release({ data: RESOLVED_ANSWER });
}
