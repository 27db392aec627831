import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { TAKE_OVER } from './take-over';

declare const self: ServiceWorkerGlobalScope;

// Only the app's own files are cached here. Records are cached by the app, for each person apart.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(api|socket\.io|health)([/?]|$)/],
  }),
);
// Character maps and spare fonts are many and rarely needed, so they are kept once a PDF asks.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/pdfjs/'),
  new CacheFirst({ cacheName: 'pdfjs' }),
);
clientsClaim();

self.addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) void self.skipWaiting();
});

async function passOnTap(notification: Notification): Promise<void> {
  notification.close();
  const [open] = await self.clients.matchAll({ type: 'window' });
  const page = await (open ? open.focus() : self.clients.openWindow('/'));
  page?.postMessage(notification.data);
}

self.addEventListener('notificationclick', (event) => {
  event.waitUntil(passOnTap(event.notification));
});
