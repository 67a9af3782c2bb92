import { answerSchema } from '../state/schemas';
import { api } from './api';

/** An answer that cannot be trusted, such as a link that is not https, is that store's failure. */
const checked = (answer) =>
  answerSchema.isValidSync(answer, { strict: true })
    ? answer
    : { storeId: answer.storeId, status: 'failed' };

/** Reads the whole lines of a growing reply, each once. */
function createReader(onAnswers) {
  const reader = { answers: [], finalOffers: null };
  let position = 0;

  reader.read = (text) => {
    const end = text.lastIndexOf('\n') + 1;
    if (end <= position) return;
    const lines = text.slice(position, end).split('\n').filter(Boolean);
    position = end;
    for (const line of lines.map(parseLine)) {
      if (line?.done) reader.finalOffers = line.offers;
      else if (line?.storeId) reader.answers = [...reader.answers, checked(line)];
    }
    onAnswers(reader.answers);
  };
  return reader;
}

function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

function withFinalOffer(answer, offers) {
  const offer = offers.find(({ storeId }) => storeId === answer.storeId);
  if (offer) return { ...answer, status: 'offer', offer };
  return answer.offer ? { ...answer, status: 'unconfirmed', offer: null } : answer;
}

/**
 * Asks for a product's offers. `onAnswers` gets the stores' answers so far as each arrives, and the
 * result is the final ones. A reply that ends without its last line was cut off, and rejects.
 */
export async function streamOffers({ productId, pin, signal, onAnswers }) {
  const reader = createReader((answers) => !signal.aborted && onAnswers(answers));
  let request;

  const { data } = await api.get('/offers', {
    params: { productId, pin },
    headers: { Accept: 'application/x-ndjson' },
    responseType: 'text',
    signal,
    // axios passes on three chunks a second, so after its first call we listen to the request itself.
    onDownloadProgress: ({ event }) => {
      if (request) return;
      request = event.target;
      request.addEventListener('progress', () => reader.read(request.responseText));
      reader.read(request.responseText);
    },
  });

  reader.read(`${data}\n`);
  if (!reader.finalOffers) throw new Error('The reply was cut off.');
  return reader.answers.map((answer) => checked(withFinalOffer(answer, reader.finalOffers)));
}
