import { useCallback, useEffect } from 'react';
import { onChange } from '../services/socket.js';
import {
  loadTransferTrip,
  refreshTransferTrip,
  useTripEntry,
} from '../stores/transferTripStore.js';

/** The person's own trip, also offline, as `{data, error, refresh}`. `data` is null without one. */
export function useTransferTrip(rallyId) {
  const refresh = useCallback(() => refreshTransferTrip(rallyId), [rallyId]);

  useEffect(() => {
    loadTransferTrip(rallyId);
    return onChange(['transfer_trip', 'published'], (frame) => {
      if (!frame || frame.rallyId === rallyId) refresh();
    });
  }, [rallyId, refresh]);

  return { ...useTripEntry(rallyId), refresh };
}
