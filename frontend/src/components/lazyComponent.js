import { lazy } from 'react';
import { importLater } from '../services/importLater';

/** The export `name` of a module that the browser fetches when it is first drawn. */
export function lazyComponent(importModule, name) {
  return lazy(async () => ({ default: (await importLater(importModule))[name] }));
}
