import { tokenVault } from './tokenVault';

let token = null;

export const currentToken = () => token;

/** Call first wherever the app starts, a background task included. */
export async function restoreToken() {
  token = await tokenVault.read();
  return token;
}

export function keepToken(next) {
  token = next;
  return tokenVault.write(next);
}

export function dropToken() {
  token = null;
  return tokenVault.erase();
}
