import { accountRefusals } from './refusals/accounts.js';
import { chatRefusals } from './refusals/chat.js';
import { commonRefusals } from './refusals/common.js';
import { geoRefusals } from './refusals/geo.js';
import { membershipRefusals } from './refusals/membership.js';
import { programRefusals } from './refusals/program.js';
import { roadRefusals } from './refusals/road.js';

/** Reason code to `[HTTP status, words]`. The words may be a function of the details. */
const REFUSALS = {
  ...commonRefusals,
  ...accountRefusals,
  ...geoRefusals,
  ...programRefusals,
  ...membershipRefusals,
  ...chatRefusals,
  ...roadRefusals,
};

/** A rule said no. The server sends it as `{code, message, details}` and the app shows `message`. */
export class Refusal extends Error {
  constructor(code, details) {
    const [status, words] = REFUSALS[code];
    super(typeof words === 'function' ? words(details) : words);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
