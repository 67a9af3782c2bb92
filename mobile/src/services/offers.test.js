import { offerFor } from '../testing/fixedData';
import { asStream, installStandIn, offerLines } from '../testing/standIn';
import { streamOffers } from './offers';

let standIn;
beforeEach(() => {
  standIn = installStandIn();
});

const ask = (onAnswers = () => {}) =>
  streamOffers({ productId: 'p', pin: '560001', signal: new AbortController().signal, onAnswers });

it('passes on each line as it arrives, though axios reports only the first chunk', async () => {
  const text = asStream(offerLines([offerFor('amazon', 10)]));
  const counts = [];
  standIn.on('/offers', ({ config }) => {
    let listener;
    const request = { responseText: '', addEventListener: (_, added) => (listener = added) };
    config.onDownloadProgress({ event: { target: request, currentTarget: null } });
    // Chunks that end in the middle of lines.
    for (let end = 7; end < text.length; end += 7) {
      request.responseText = text.slice(0, end);
      listener();
    }
    return { data: text };
  });

  const answers = await ask((soFar) => counts.push(soFar.length));
  expect([...new Set(counts)]).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  expect(answers[0].offer.price).toBe(10);
});

it('rejects a reply that is cut off anywhere before its end', async () => {
  const text = asStream(offerLines([offerFor('amazon', 10)]));
  for (let end = 0; end < text.length - 1; end += 41) {
    standIn.on('/offers', { data: text.slice(0, end) });
    await expect(ask()).rejects.toThrow('cut off');
  }
});

it('takes the last line as the final word', async () => {
  const early = offerLines([offerFor('amazon', 6), offerFor('netmeds', 400)]).slice(0, -1);
  const last = { done: true, offers: [offerFor('netmeds', 410)] };
  standIn.on('/offers', { data: asStream([...early, last]) });

  const answers = await ask();
  expect(answers.filter(({ offer }) => offer)).toMatchObject([{ offer: { price: 410 } }]);
  expect(answers[0]).toMatchObject({ storeId: 'amazon', status: 'unconfirmed' });
});

it.each([{ price: 0 }, { price: '10' }, { url: 'javascript:alert(1)' }, { freshUntil: null }])(
  "counts an offer with %j as that store's failure",
  async (fault) => {
    standIn.offers = () => [{ ...offerFor('amazon', 10), ...fault }, offerFor('flipkart', 12)];
    const [amazon, flipkart] = await ask();
    expect(amazon).toEqual({ storeId: 'amazon', status: 'failed' });
    expect(flipkart.offer.price).toBe(12);
  },
);
