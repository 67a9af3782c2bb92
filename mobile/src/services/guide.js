import uuid from 'react-native-uuid';
import { GUIDE_TIMEOUT_MS } from '../config/server';
import { answerSchema, useGuideStore } from '../state/guideStore';
import { useProfileStore } from '../state/profileStore';
import { withoutPrices } from '../state/schemas';
import { api } from './api';

const UNANSWERED = {
  summary: '',
  nutrients: [],
  productIds: [],
  products: [],
  unresolvedNames: [],
};

async function fetchAnswer(question) {
  const { installId } = useProfileStore.getState();
  const { data } = await api.post('/guide', { question, installId }, { timeout: GUIDE_TIMEOUT_MS });
  const { status, summary, source, reason, nutrients = [], products = [] } = data;
  const answer = {
    status,
    summary,
    source,
    reason,
    nutrients,
    productIds: products.map((product) => product.id),
    products: products.map(withoutPrices),
    unresolvedNames: data.unresolvedNames ?? [],
  };
  return answerSchema.validateSync(answer, { strict: true });
}

function whyItFailed({ code, response }) {
  if (response?.status === 429) return response.data?.error === 'rate_limited' ? 'busy' : 'limit';
  if (code === 'ECONNABORTED' || response?.status === 504) return 'timeout';
  return response?.data?.error === 'guide_failed' ? 'unanswered' : 'unreachable';
}

async function settle(id, question) {
  const outcome = await fetchAnswer(question).catch((error) => ({
    status: 'failed',
    failure: whyItFailed(error),
  }));
  await useGuideStore.getState().update(id, outcome);
}

/** Adds the question to the history as pending, and fills in its outcome. It never rejects. */
export function askGuide(question) {
  const id = uuid.v4();
  const at = new Date().toISOString();
  useGuideStore.getState().add({ id, question, status: 'pending', at, ...UNANSWERED });
  return settle(id, question);
}

export async function retryGuide(id) {
  const { exchanges, update } = useGuideStore.getState();
  const exchange = exchanges.find((one) => one.id === id);
  if (exchange?.status !== 'failed') return;
  update(id, { status: 'pending', failure: null });
  await settle(id, exchange.question);
}
