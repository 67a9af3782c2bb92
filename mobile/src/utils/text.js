import { CATEGORIES } from '../../../rules/categories.js';

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** "1 store", "7 stores". */
export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Dolo 650 Tablet, 15 tablets". */
export const productTitle = ({ name, packSize }) => (packSize ? `${name}, ${packSize}` : name);

export const categoryName = (categoryId) => CATEGORIES.find(({ id }) => id === categoryId)?.name;
