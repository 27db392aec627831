import { requestSignIn, type ServerEndpoint } from '@toeboard/api/testing';
import express from 'express';
import { once } from 'node:events';
import { PORTS } from './config';
import { renderStartPage } from './start-page-template';

/** Serves the test logins and the inbox, on loopback only. */
export async function serveStartPage(server: ServerEndpoint): Promise<void> {
  const app = express().use(express.urlencoded());

  app.get('/', (_, response) => {
    response.send(renderStartPage(server.url, server.inbox.mails));
  });

  app.post('/sign-in', async (request, response) => {
    const { link } = await requestSignIn(server, request.body.email);
    response.redirect(303, link);
  });

  app.get('/mails/:index', (request, response) => {
    const mail = server.inbox.mails[Number(request.params.index)];
    if (mail) response.send(mail.html);
    else response.sendStatus(404);
  });

  await once(app.listen(PORTS.startPage, '127.0.0.1'), 'listening');
}
