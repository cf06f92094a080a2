const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const FRAME_FIELDS = ['function', 'lineno', 'colno', 'in_app', 'platform'];

const pick = (object, keys) =>
  Object.fromEntries(Object.entries(object ?? {}).filter(([key]) => keys.includes(key)));

const scrubFrame = (frame) => ({
  ...pick(frame, FRAME_FIELDS),
  filename: frame.filename?.replace(/[?#].*/, ''),
});

/**
 * Keeps where the code failed and on what kind of device. An error's own text goes too: it may quote
 * a message, an invite code or a position, and no pattern can tell.
 */
export function scrubCrashEvent(event) {
  const values = (event.exception?.values ?? []).map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: (stacktrace?.frames ?? []).map(scrubFrame) },
  }));
  return {
    ...pick(event, EVENT_FIELDS),
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, ['family', 'model']),
    },
    exception: { values },
  };
}
