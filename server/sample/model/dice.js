import { hash } from 'node:crypto';

// Everything invented is a function of its keys, so it is the same in every run and every process.

export const digest = (...keys) => hash('sha1', keys.join('|'));

/** A number from 0 up to, but not including, 1. */
export const roll = (...keys) => parseInt(digest(...keys).slice(0, 12), 16) / 2 ** 48;

/** A whole number from `low` to `high`, both included. */
export const between = ([low, high], ...keys) => low + Math.floor(roll(...keys) * (high - low + 1));

export const pick = (choices, ...keys) => choices[between([0, choices.length - 1], ...keys)];

export const uuid = (...keys) =>
  digest(...keys).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-a$4-$5');
