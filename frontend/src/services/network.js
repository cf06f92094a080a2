import NetInfo from '@react-native-community/netinfo';
import { createListeners } from './listeners.js';

// What counts is whether our server answers. NetInfo's own probe would call Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

const reachListeners = createListeners();

/** Requests and the socket report whether they got through to the server. */
export const reportReach = reachListeners.call;
export const onReach = reachListeners.add;

/** Calls `listener(connected)` with the device's own view, now and whenever it changes. */
export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
