import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '#domain/refusal.js';

// Hashing shares libuv's four threads with file reads and the routing engine.
const inTurn = pLimit(2);

// Keyboards differ in how they compose accented letters.
const normalized = (password) => password.normalize('NFKC');

/** Argon2id, at the library's defaults: 19 MiB and two passes. */
const hashPassword = (password) => inTurn(hash, normalized(password));

export async function hashNewPassword(password, email) {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = normalized(password).toLowerCase();
  const repeatsOneCharacter = new Set(plain).size === 1;
  if (repeatsOneCharacter || plain === email || dictionary['passwords-common'].includes(plain)) {
    throw new Refusal('password_too_common');
  }
  return hashPassword(password);
}

/** With no stored hash it takes as long, so that the time does not tell who has an account. */
export async function passwordMatches(storedHash, password) {
  if (storedHash) return inTurn(verify, storedHash, normalized(password));
  await hashPassword(password);
  return false;
}
