import { CATEGORIES } from '../../../rules/categories.js';

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** "1 store", "7 stores". */
export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Keeps "in 15 min" on one line where the text around it wraps. */
export const unbrokenTimes = (text) => text.replace(/\b(in) (\d+) /gi, '$1\u00a0$2\u00a0');

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Dolo 650 Tablet, 15 tablets". */
export const productTitle = ({ name, packSize }) => (packSize ? `${name}, ${packSize}` : name);

export const categoryName = (categoryId) => CATEGORIES.find(({ id }) => id === categoryId)?.name;
