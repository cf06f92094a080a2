const STORAGE_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;

// The numbers are PostgreSQL's: connection exceptions, too many connections, shutdown and startup.
const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY|08...|53300|57P0.)$/;

// The pg package gives these no code.
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when|Client has encountered)/;

export const isStorageFull = ({ code }) => STORAGE_FULL.test(code);

export const isDatabaseUnreachable = ({ code, message }) =>
  UNREACHABLE.test(code) || CONNECTION_LOST.test(message);

export const isDeadlock = ({ code }) => code === '40P01';

export const isMissingParent = ({ code }) =>
  code === '23503' || code === 'SQLITE_CONSTRAINT_FOREIGNKEY';
