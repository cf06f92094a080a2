import { create } from 'zustand';
import { onLinkOpened, openedLink } from '../services/openedLink';

const readFragment = () => ({ fragment: openedLink()?.split('#')[1] ?? '' });

const useLinkStore = create(readFragment);

onLinkOpened(() => useLinkStore.setState(readFragment()));

/** What followed `#` in the link that opened the app. It stays out of the navigation state. */
export const useLinkFragment = () => useLinkStore(({ fragment }) => fragment);

export const clearLinkFragment = () => useLinkStore.setState({ fragment: '' });
