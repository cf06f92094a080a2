import { createListeners } from '../services/listeners.js';

const signOuts = createListeners();
const lostRallies = createListeners();
const lostEditing = createListeners();

/**
 * Every store that holds a person's data says here, once, how to drop it: `everything()` on signing
 * out, `rally(rallyId)` on losing access to one, and `editing(rallyId)` on ceasing to be its editor,
 * for whatever reason. The offline cache is erased for them.
 */
export function onForget({ everything, rally, editing }) {
  if (everything) signOuts.add(everything);
  if (rally) lostRallies.add(rally);
  if (editing) lostEditing.add(editing);
}

export const forgetEverything = signOuts.call;
export const forgetRally = lostRallies.call;
export const forgetEditing = lostEditing.call;
