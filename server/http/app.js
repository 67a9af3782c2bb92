import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { answerErrors, noSuchRoute } from './errorReplies.js';
import { guideRoutes } from './guideRoutes.js';
import { infoRoutes } from './infoRoutes.js';
import { createLookupAllowance, limitRequests } from './limits.js';
import { offerRoutes } from './offerRoutes.js';
import { outboundRoutes } from './outboundRoutes.js';
import { createParams } from './params.js';
import { productRoutes } from './productRoutes.js';
import { webApp } from './webApp.js';

const MAX_BODY = '8kb';

const POLICY = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"], // the barcode reader
  imgSrc: ["'self'", 'data:', 'blob:', 'https:'], // product pictures stay on the stores' hosts
  upgradeInsecureRequests: null, // a phone on the same network has no TLS
};

export function createApp(parts) {
  const { config, logger } = parts;
  const routeParts = {
    ...parts,
    params: createParams(parts),
    mayAskStores: createLookupAllowance(config.lookupsPerMinute),
  };

  return express()
    .set('trust proxy', config.trustProxy)
    .set('etag', false)
    .disable('x-powered-by')
    .use(helmet({ contentSecurityPolicy: { directives: POLICY } }))
    .use(cors({ methods: ['GET', 'POST'], exposedHeaders: ['Retry-After'], maxAge: 86_400 }))
    .use(limitRequests(config.requestsPerMinute))
    .use(offerRoutes(routeParts))
    .use(compression(), express.json({ limit: MAX_BODY }))
    .use(productRoutes(routeParts), infoRoutes(routeParts))
    .use(outboundRoutes(routeParts), guideRoutes(routeParts))
    .use(webApp(config.webDir))
    .use(noSuchRoute, answerErrors(logger));
}
