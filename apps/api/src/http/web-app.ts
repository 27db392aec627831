import compression from 'compression';
import express, { type Response, type Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { WEB_APP_DIRECTORY } from '../paths';

const SERVER_PATH = /^\/(api|health)\//;
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
const FILE_EXTENSION = /\.\w+$/;

const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];
const POLICY_DIRECTIVES = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web injects its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: LOCAL_SOURCES,
  fontSrc: LOCAL_SOURCES,
  mediaSrc: LOCAL_SOURCES,
  workerSrc: ["'self'", 'blob:'],
  // The sign-in screen can point the app at another server.
  connectSrc: ['*', 'ws:', 'wss:', 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  frameAncestors: ["'none'"],
};

function setCacheHeader(response: Response, filePath: string): void {
  const isImmutable = CONTENT_HASH.test(filePath);
  response.setHeader('Cache-Control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
}

/** Serves the built browser app, with `index.html` for every deep link. */
export function createWebAppRouter(): Router {
  return express
    .Router()
    .use((request, _, next) => next(SERVER_PATH.test(request.path) ? 'router' : undefined))
    .use(contentSecurityPolicy({ useDefaults: false, directives: POLICY_DIRECTIVES }))
    .use(compression())
    .use(express.static(WEB_APP_DIRECTORY, { setHeaders: setCacheHeader }))
    .get('/{*path}', (request, response, next) => {
      if (FILE_EXTENSION.test(request.path)) return next();
      response.sendFile('index.html', { root: WEB_APP_DIRECTORY });
    });
}
