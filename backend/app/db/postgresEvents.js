import { sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'rally_roadbook';
const PART_CHARS = 7900; // NOTIFY carries less than 8,000 bytes.
const RETRY_MS = 500;
const PROBE_MS = 10_000;

/** Parts read "NUMBER_STILL_TO_COME BASE64". One transaction's parts arrive together, in order. */
function split(events) {
  const encoded = Buffer.from(JSON.stringify(events)).toString('base64');
  const count = Math.ceil(encoded.length / PART_CHARS);
  return Array.from(
    { length: count },
    (_, i) => `${count - i - 1} ${encoded.slice(i * PART_CHARS, (i + 1) * PART_CHARS)}`,
  );
}

function joiner(onEvents) {
  let encoded = '';
  return ({ payload }) => {
    const [toCome, part] = payload.split(' ');
    encoded += part;
    if (toCome !== '0') return;
    const events = JSON.parse(Buffer.from(encoded, 'base64').toString());
    encoded = '';
    onEvents(events);
  };
}

/**
 * Carries events to every server process, this one included. NOTIFY is part of the transaction,
 * so all of them hear the same events in the order of the commits, even if the sender dies.
 */
export function createPostgresEvents(config, log) {
  let client;
  let timer;
  let listening = false;
  let closed = false;

  async function listen(listener) {
    const connection = new pg.Client({ ...config, query_timeout: PROBE_MS });
    client = connection;

    function reconnect(err) {
      if (closed || client !== connection) return;
      client = undefined;
      clearTimeout(timer);
      connection.end();
      if (listening) {
        log.error({ err }, 'Lost the database; reconnecting');
        listening = false;
        listener.onGap();
      }
      timer = setTimeout(() => listen(listener), RETRY_MS);
    }

    // A connection that only listens would not notice a peer that vanished.
    function probeLater() {
      timer = setTimeout(
        () => connection.query('select 1').then(probeLater, reconnect),
        PROBE_MS,
      ).unref();
    }

    connection.on('error', reconnect).on('notification', joiner(listener.onEvents));
    try {
      await connection.connect();
      await connection.query(`listen ${CHANNEL}`);
      listening = true;
      probeLater();
    } catch (error) {
      reconnect(error);
    }
  }

  return {
    beforeCommit: (trx, events) =>
      sql`select pg_notify(${CHANNEL}, part) from unnest(${split(events)}::text[]) part`.execute(
        trx,
      ),
    afterCommit() {},
    listen,
    isListening: () => listening,
    async close() {
      closed = true;
      clearTimeout(timer);
      await client?.end();
    },
  };
}
