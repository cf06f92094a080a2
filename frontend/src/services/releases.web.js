import { Workbox } from 'workbox-window';

const CHECK_EVERY_MS = 60 * 60 * 1000;

/**
 * Installs the service worker that keeps the app for offline use. A new release waits, so that an
 * open page never loses its lazy parts or its input: it takes over when `onReady(switchOver)`
 * calls for it, or once every page of the app has been closed.
 */
export async function watchForRelease(onReady) {
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !navigator.serviceWorker) return;
  const worker = new Workbox('/sw.js');
  const switchOver = () => {
    worker.addEventListener('controlling', () => window.location.reload());
    worker.messageSkipWaiting();
  };
  worker.addEventListener('waiting', () => onReady(switchOver));
  // Both fail without a connection, and are then tried again later.
  await worker.register().catch(() => {});
  setInterval(() => worker.update().catch(() => {}), CHECK_EVERY_MS);
}
