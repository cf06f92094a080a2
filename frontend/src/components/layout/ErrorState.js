import { Button } from '../ui/Button.js';
import { EmptyState } from './EmptyState.js';

/** In place of content that could not be loaded, whether offline or refused. */
export function ErrorState({ error, onRetry }) {
  const words = error.offline
    ? {
        icon: 'plug-circle-xmark',
        tone: 'warning',
        title: error.message,
        message: 'This will load as soon as there is a signal.',
      }
    : {
        icon: 'circle-exclamation',
        tone: 'danger',
        title: 'This did not load',
        message: error.message,
      };
  return (
    <EmptyState {...words}>
      {onRetry && (
        <Button kind="secondary" icon="rotate-right" label="Try again" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
