// The address bar is left alone while signed out, so a link survives signing up and a reload.
export const openedLink = () => window.location.href;

export function onLinkOpened(listener) {
  window.addEventListener('hashchange', listener);
}

export function forgetOpenedLink() {
  window.history.replaceState(null, '', '/');
}
