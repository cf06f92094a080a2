import { create } from 'zustand';
import { onReach } from '../services/network.js';

const useConnectionStore = create(() => ({ online: true }));

onReach((online) => useConnectionStore.setState({ online }));

/** Whether the last attempt to reach the server got through. */
export const useOnline = () => useConnectionStore(({ online }) => online);
