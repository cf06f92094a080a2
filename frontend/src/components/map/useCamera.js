import { useEffect, useEffectEvent, useRef } from 'react';
import { boundsOf, toScreen } from './viewport.js';

// Room for a marker and its caption between what is fitted and the edge of the map.
const MARGIN = { top: 32, right: 64, bottom: 56, left: 52 };

const CLOSE_ZOOM = 13;

/**
 * Moves the camera when `fitKey` or `focus` changes and at no other time, so that the map holds
 * still under an edit. Returns the function that fits it on request.
 */
export function useCamera({ camera, size, bounds, inset, home, fitKey, fitPoints, focus }) {
  const fittedKey = useRef(null);
  const laidOut = size !== null;

  function fit(animated) {
    const target = boundsOf(fitPoints()) ?? home;
    if (!target) return;
    // A low map, as on a phone held sideways, has less room than the margins ask for.
    const most = Math.round(Math.max(0, size.height - inset.top - inset.bottom) / 4);
    const [top, bottom] = [MARGIN.top, MARGIN.bottom].map((side) => Math.min(side, most));
    camera.fit(target, { margin: { ...MARGIN, top, bottom }, inset, animated });
    fittedKey.current = { fitKey };
  }

  const fitIfNew = useEffectEvent(() => {
    if (!fittedKey.current) fit(false);
    else if (fittedKey.current.fitKey !== fitKey) fit(true);
  });

  const reveal = useEffectEvent(() => {
    if (focus.close) return camera.centerOn(focus, CLOSE_ZOOM);
    const at = bounds && toScreen(focus, bounds, size);
    const inView =
      !at ||
      (at.x > 0 && at.x < size.width && at.y > inset.top && at.y < size.height - inset.bottom);
    if (!inView) camera.centerOn(focus);
  });

  useEffect(() => {
    if (camera && laidOut) fitIfNew();
  }, [camera, laidOut, fitKey, home]);

  useEffect(() => {
    if (camera && laidOut && focus?.lat !== undefined) reveal();
  }, [camera, laidOut, focus?.lat, focus?.lon, focus?.key]);

  return () => fit(true);
}
