const store = (id, name, type, searchPage) => ({ id, name, type, searchPage });

/** The ten retailers. The app needs them offline, to name a store and link to its search. */
export const STORES = [
  store('amazon', 'Amazon', 'marketplace', 'https://www.amazon.in/s?k='),
  store('flipkart', 'Flipkart', 'marketplace', 'https://www.flipkart.com/search?q='),
  store('tata1mg', 'Tata 1mg', 'pharmacy', 'https://www.1mg.com/search/all?name='),
  store('pharmeasy', 'PharmEasy', 'pharmacy', 'https://pharmeasy.in/search/all?name='),
  store('netmeds', 'Netmeds', 'pharmacy', 'https://www.netmeds.com/products/?q='),
  store('apollo', 'Apollo Pharmacy', 'pharmacy', 'https://www.apollopharmacy.in/search-medicines/'),
  store('blinkit', 'Blinkit', 'quick', 'https://blinkit.com/s/?q='),
  store('zepto', 'Zepto', 'quick', 'https://www.zepto.com/search?query='),
  store('bigbasket', 'BigBasket', 'quick', 'https://www.bigbasket.com/ps/?q='),
  store('healthkart', 'HealthKart', 'health', 'https://www.healthkart.com/search?txtQ='),
];

const byId = new Map(STORES.map((entry) => [entry.id, entry]));

export const findStore = (id) => byId.get(id);

export const storeName = (id) => byId.get(id)?.name ?? id;

export function storeSearchUrl(id, text) {
  // Half of a surrogate pair cannot be encoded, and a cut-off title can end in one.
  return byId.get(id).searchPage + encodeURIComponent(text.replace(/\p{Surrogate}/gu, ''));
}
