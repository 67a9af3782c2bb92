import { existsSync } from 'node:fs';
import path from 'node:path';
import express, { Router } from 'express';
import { RequestError } from '../errors.js';

const SCREENS = [
  '/',
  '/pin',
  '/search',
  '/scan',
  '/guide',
  '/reminders{/*rest}',
  '/settings',
  '/category/:id',
  '/product/:id',
];

// The export puts a hash of the content into these files' names.
const HASHED = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(response, file) {
  const hashed = HASHED.test(path.basename(file));
  response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the exported web app, and its page at each screen's own address. */
export function webApp(folder) {
  return Router()
    .get(SCREENS, (request, response) => {
      if (!existsSync(path.join(folder, 'index.html'))) {
        throw new RequestError(404, 'not_found', 'The web app is not built. Run "npm run build".');
      }
      setHeaders(response, 'index.html');
      response.sendFile('index.html', { root: folder });
    })
    .use(express.static(folder, { index: false, redirect: false, setHeaders }));
}
