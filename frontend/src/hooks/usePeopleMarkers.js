import { formatAge, freshness } from '@rally-roadbook/domain/positions.js';
import { useFocusEffect } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useCallback, useMemo, useState } from 'react';
import { createPositionWatch } from '../services/positionWatch.js';
import { useUser } from '../stores/sessionStore.js';

const AGE_EVERY_MS = 10_000;
const NOBODY = [];

function toMarkers(positions, ownId, now) {
  return positions
    .filter(({ fixedAt }) => freshness(now - fixedAt) !== 'gone')
    .map(({ userId, displayName, lat, lon, fixedAt }) => ({
      id: `person-${userId}`,
      kind: 'person',
      lat,
      lon,
      caption: userId === ownId ? 'You' : displayName,
      detail: formatAge(now - fixedAt),
      greyed: freshness(now - fixedAt) === 'greyed',
    }));
}

/** What has not changed stays the same object, so that it is not drawn again. */
function reusing(shown, markers) {
  if (dequal(shown, markers)) return shown;
  const byId = new Map(shown.map((marker) => [marker.id, marker]));
  return markers.map((marker) =>
    dequal(byId.get(marker.id), marker) ? byId.get(marker.id) : marker,
  );
}

/** A RallyMap's markers for the members who share their location. They rest while out of sight. */
export function usePeopleMarkers(rallyId) {
  const ownId = useUser()?.id;
  const [markers, setMarkers] = useState(NOBODY);
  const watch = useMemo(() => createPositionWatch(rallyId), [rallyId]);

  useFocusEffect(
    useCallback(() => {
      function show() {
        const next = toMarkers(watch.positions(), ownId, Date.now());
        setMarkers((shown) => reusing(shown, next));
      }
      show();
      const timer = setInterval(show, AGE_EVERY_MS);
      const stop = watch.start(show);
      return () => {
        clearInterval(timer);
        stop();
      };
    }, [watch, ownId]),
  );

  return markers;
}
