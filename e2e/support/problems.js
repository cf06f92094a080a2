// Chromium logs every failed request. A refusal is an answer that the app handles, and a lost
// connection is what some tests arrange.
const HANDLED = [/^Failed to load resource: net::ERR_/, /^WebSocket connection to .* failed/];

const isRefusal = (message) =>
  /status of 4\d\d/.test(message.text()) && message.location().url.includes('/api/v1/');

/** A list that fills with console errors, uncaught exceptions and requests to other hosts. */
export function watchForProblems(context, expectedErrors) {
  const problems = [];
  const note = (text) => {
    if (![...HANDLED, ...expectedErrors].some((pattern) => pattern.test(text))) problems.push(text);
  };
  const checkAddress = (url) => {
    const { hostname } = new URL(url);
    if (!['', '127.0.0.1', 'localhost'].includes(hostname)) problems.push(`A request to ${url}`);
  };

  context.on('console', (message) => {
    if (message.type() !== 'error' || isRefusal(message)) return;
    note(`${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (event) => note(event.error().stack || String(event.error())));
  context.on('request', (request) => checkAddress(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));
  return problems;
}
