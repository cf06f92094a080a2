// Column shapes for migrations. Released migrations rely on them: add to these, change none.

export const key = (column) => column.primaryKey().notNull();

export const required = (column) => column.notNull();

export const startingAt = (value) => (column) => column.notNull().defaultTo(value);

/** The row goes when its parent does. */
export const partOf = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row outlives what it points to. */
export const pointsTo = (table) => (column) =>
  column.references(`${table}.id`).onDelete('set null');

export const addIndex = (db, table, columns) =>
  db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();
