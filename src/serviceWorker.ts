// Lets the web build open with no network. A new release takes over once every tab of the old one is closed, so no
// tab mixes the files of two releases.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Defined by scripts/buildServiceWorker.ts. */
declare const PRECACHE_ENTRIES: PrecacheEntry[];

// The tab of the first visit otherwise requests its remaining bundles from the network until it is reloaded.
clientsClaim();
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
