/// <reference lib="webworker" />
import {clientsClaim} from 'workbox-core';
import {createHandlerBoundToURL, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {receiveShare} from './shareTarget';

declare const self: ServiceWorkerGlobalScope;

// Only the app's own files are cached. Notes are in the replica, and API requests bypass the cache.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
registerRoute(
  '/app/share-target',
  ({request}) => receiveShare(request),
  'POST',
);

// Control the first visit too, so that its lazy chunks load if the network drops.
clientsClaim();

// A new version waits until the user accepts the update.
self.addEventListener('message', event => {
  if (event.data?.type === 'SKIP_WAITING') {
    void self.skipWaiting();
  }
});

async function openNotification(id: string) {
  const [client] = await self.clients.matchAll({type: 'window'});
  if (client) {
    client.postMessage({type: 'NOTIFICATION_CLICK', id});
    await client.focus();
  } else {
    await self.clients.openWindow('/app/notifications');
  }
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openNotification(event.notification.tag));
});
