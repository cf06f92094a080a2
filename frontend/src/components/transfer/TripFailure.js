import { Notice } from '../ui/Notice.js';

const CAUSES = {
  outside_region: (point) => `${point} lies outside the region that this server has maps for.`,
  no_road_near: (point) => `There is no road near ${point}.`,
  not_connected: () => 'No road connects this place with the rally.',
};

/** Why a trip could not be routed. Its children, if any, say what that means for the page. */
export function TripFailure({ failure: { message, details }, children }) {
  const cause = CAUSES[details?.cause]?.(details.pointName);
  return (
    <Notice tone={children ? 'warning' : 'danger'} title={message}>
      {[cause, children].filter(Boolean).join(' ')}
    </Notice>
  );
}
