import { Router } from 'express';

/** Expects a parsed JSON body, and the client's address in `response.locals.address`. */
export function guideRoutes({ guide }) {
  return Router().post('/guide', async (request, response) => {
    const { question, installId } = request.body ?? {};
    const answer = await guide.ask({ question, installId, address: response.locals.address });
    response.json(answer);
  });
}
