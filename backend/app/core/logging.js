import pino from 'pino';

// Only named fields are logged: a URL holds what was searched for, and a database error's other
// fields quote the row, which may be an invite code or a message.
const serializers = {
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
};

// A log file on a full disk must not stop the server.
const standardOutput = () => pino.destination({ maxLength: 1024 * 1024 }).on('error', () => {});

export function createLog({ logLevel }, destination = standardOutput()) {
  return pino(
    {
      level: logLevel,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers,
    },
    destination,
  );
}
