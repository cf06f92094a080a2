import { accountArea } from './account.js';
import { chatArea } from './chat.js';
import { editorArea } from './editor.js';
import { mapArea } from './map.js';
import { peopleArea } from './people.js';
import { programArea } from './program.js';
import { roadArea } from './road.js';

/**
 * What each area of the app adds, in the order in which it shows. All keys are optional.
 *
 * - `screens`: `{name, path, title, component, right?, parse?}`. With `:rallyId` in the path, it
 *   shows only to an approved member who holds `right`, and gets the `rally` as a prop.
 * - `tabs`: `{name, path, icon, component, parse?, useBadge?(rally)}`, the tabs of a rally.
 * - `background`: components that stay mounted while someone is signed in.
 * - `moreRows`: `{title, subtitle, icon, screen, right?}`, links on the More tab.
 * - `rallyRows`: components given the `rally`, among the rows that finish or delete it.
 * - `settingsSections`: components on the Settings screen.
 */
const AREAS = [programArea, editorArea, mapArea, chatArea, peopleArea, roadArea, accountArea];

const gather = (key) => AREAS.flatMap((area) => area[key] ?? []);

export const SCREENS = gather('screens');
export const TABS = gather('tabs');
export const BACKGROUND = gather('background');

/** Every screen gets these as its `slots` prop, since a screen cannot import the navigation. */
export const SLOTS = {
  moreRows: gather('moreRows'),
  rallyRows: gather('rallyRows'),
  settingsSections: gather('settingsSections'),
};

/** What a member who is not approved sees in place of the rally. It gets the `rally` as a prop. */
export const WaitingPage = peopleArea.waitingPage;
