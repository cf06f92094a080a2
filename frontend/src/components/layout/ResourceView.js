import { ErrorState } from './ErrorState.js';
import { LoadingState } from './LoadingState.js';

/** Draws `children(data)` once `resource`, a `{data, error, refresh}`, has data. */
export function ResourceView({ resource: { data, error, refresh }, children }) {
  if (data !== undefined) return children(data);
  return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
}
