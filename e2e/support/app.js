import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { after } from 'node:test';
import { startTestServer } from '../../backend/tests/support/server.js';
import { launchChromium } from './chromium.js';
import { watchForProblems } from './problems.js';

export const BUILT_APP = process.env.WEB_DIR ?? join(import.meta.dirname, '../../frontend/dist');

const SIZES = { phone: { width: 390, height: 844 }, laptop: { width: 1440, height: 900 } };

// What signing in leaves in the browser.
async function storageOf(person, origin) {
  const localStorage = [
    { name: 'session-token', value: person.token },
    { name: `cache/${person.id}/user`, value: JSON.stringify(await person.ok.get('/me')) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** The real server with the built web app, and Chromium. See `appForFile`. */
export async function startApp({ env } = {}) {
  assert.ok(existsSync(join(BUILT_APP, 'index.html')), 'Run npm run build:web -w frontend first.');
  const [server, browser] = await Promise.all([
    startTestServer({ env: { WEB_DIR: BUILT_APP, ...env } }),
    launchChromium(),
  ]);

  /** A browser profile of its own, signed in as `person` unless that is null. */
  async function device(person, { size = 'phone', ...options } = {}) {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: SIZES[size],
      locale: 'en-IE',
      storageState: person ? await storageOf(person, new URL(server.url).origin) : undefined,
      ...options,
    });
    context.setDefaultTimeout(30_000);
    return context;
  }

  async function open(t, person, path = '/', { expectedErrors = [], ...options } = {}) {
    const context = await device(person, options);
    const problems = watchForProblems(context, expectedErrors);
    t.after(async () => {
      const found = [...problems];
      await context.close();
      assert.deepEqual(found, []);
    });
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  async function close() {
    await browser.close();
    await server.close();
  }

  return { server, signUp: server.signUp, device, open, close };
}

/**
 * One app for a test file. `signUp(name)` gives a person who calls the API, as in the server's tests.
 *
 * `open(t, person, path, options)` gives a Playwright page on a device of their own. The test `t`
 * fails on a console error there that `expectedErrors` does not match, or on a request to another
 * host. `size` is 'phone' or 'laptop'; other options are those of a Playwright context.
 */
export async function appForFile(options) {
  const app = await startApp(options);
  after(app.close);
  return app;
}
