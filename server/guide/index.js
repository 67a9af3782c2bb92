import { guideRequestSchema } from '../../rules/guide.js';
import { RequestError } from '../errors.js';
import { createAllowance } from './allowance.js';
import { createModel, ModelError } from './model.js';
import { findNotes, summaryOf } from './noteSearch.js';
import { resolveNames } from './products.js';
import { isSafeAnswer } from './safety/answer.js';
import { screenQuestion } from './safety/question.js';

const NO_SUGGESTIONS = { nutrients: [], productNames: [], products: [], unresolvedNames: [] };

function checkRequest(request) {
  try {
    guideRequestSchema.validateSync(request);
  } catch (error) {
    throw new RequestError(400, 'bad_request', error.message);
  }
}

const failureOf = ({ kind }) =>
  kind === 'timeout'
    ? new RequestError(504, 'guide_timeout', 'The Guide took too long to answer.')
    : new RequestError(502, 'guide_failed', 'The Guide could not answer that.');

/** Answers wellness questions. A question is never stored, logged or quoted in an error. */
export function createGuide({ settings, db, catalogue, logger, now = Date.now }) {
  const allowance = createAllowance({ db, now });
  const model = settings.model && createModel(settings.model);

  function answerFromNotes(question) {
    const notes = findNotes(question);
    const { products } = resolveNames(
      catalogue,
      notes.flatMap((note) => note.products),
    );
    return {
      source: 'notes',
      summary: summaryOf(notes),
      nutrients: notes.map(({ name, reason }) => ({ name, reason })),
      productNames: products.map((product) => product.name),
      products,
      unresolvedNames: [],
    };
  }

  async function answerFromModel(question) {
    const answer = await model.answer(question);
    if (!isSafeAnswer(answer)) {
      throw new ModelError('unusable', 'The reply holds a diagnosis, a dose or a medicine.');
    }
    return { source: 'model', ...answer, ...resolveNames(catalogue, answer.productNames) };
  }

  async function ask({ question, installId, address }) {
    checkRequest({ question, installId });

    // Before the allowance, so that someone in danger is pointed to help even past the limit.
    const refusal = screenQuestion(question);
    if (refusal) {
      return {
        status: 'refused',
        reason: refusal.reason,
        summary: refusal.message,
        ...NO_SUGGESTIONS,
      };
    }

    const giveBack = await allowance.take({ installId, address });
    try {
      const answer = model ? await answerFromModel(question) : answerFromNotes(question);
      return { status: 'answered', ...answer };
    } catch (error) {
      // A discarded reply still cost the model its time, so it counts against the address.
      await giveBack({ toAddress: error.kind !== 'unusable' });
      if (!(error instanceof ModelError)) throw error;
      logger?.warn({ kind: error.kind }, `The Guide's model failed. ${error.message}`);
      throw failureOf(error);
    }
  }

  return { ask, sweep: allowance.sweep };
}
