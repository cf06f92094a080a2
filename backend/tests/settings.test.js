import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { parseSettings } from '../app/core/settings.js';

test('with no settings the server is private to this machine', () => {
  const { host, port, dataDir, databaseUrl, trustProxy, rateLimits } = parseSettings({ PORT: '' });
  assert.deepEqual(
    [host, port, dataDir, databaseUrl, trustProxy, rateLimits],
    ['127.0.0.1', 8000, resolve('data'), undefined, undefined, true],
  );
});

test('spaces and a closing slash are forgiven', () => {
  const settings = parseSettings({
    PORT: ' 9000 ',
    PUBLIC_URL: 'https://Rally.example.org/',
    TRUST_PROXY: '127.0.0.1, 10.0.0.0/8',
  });
  assert.equal(settings.port, 9000);
  assert.equal(settings.publicUrl, 'https://rally.example.org');
  assert.deepEqual(settings.trustProxy, ['127.0.0.1', '10.0.0.0/8']);
});

for (const [name, value] of [
  ['HOST', 'my host'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATA_DIR', 'node_modules/rally-roadbook/data'],
  ['DATABASE_URL', 'mysql://club:secret@db/rallies'],
  ['PUBLIC_URL', 'rally.example.org'],
  ['PUBLIC_URL', 'https://example.org/rallies'],
  ['TRUST_PROXY', 'true'],
  ['MAP_STYLE_URL', 'file:///style.json'],
  ['WEB_ORIGINS', 'https://example.org, *'],
  ['LOG_LEVEL', 'loud'],
  ['RATE_LIMITS', 'sometimes'],
]) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(
      () => parseSettings({ [name]: value }),
      ({ message }) => message.startsWith(`The setting ${name} must`) && !message.includes(value),
    );
  });
}
