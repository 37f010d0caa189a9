import { getErrorMessage } from './helpers';

const CREATE_TABLE = { sql: 'CREATE TABLE item (value UNIQUE)' };
const TEXT_VALUES = ['', '007', '1.10', `a'b"c;--`, 'é 光 🧵', 'a\r\nb'];

const createInsert = value => ({
  sql: 'INSERT INTO item VALUES (?)',
  params: [value],
});

const selectValues = async sql => {
  const rows = await sql.query('SELECT value FROM item ORDER BY rowid');
  return rows.map(row => row.value);
};

export const SQL_CASES = [
  {
    name: 'query resolves rows as objects',
    run: ({ sql }) =>
      sql.query('SELECT ? AS a, ? AS b, ? AS c', ['x', -21.5, null]),
    expected: [{ a: 'x', b: -21.5, c: null }],
  },
  {
    name: 'query resolves an empty array for a statement without rows',
    run: ({ sql }) => sql.query(CREATE_TABLE.sql),
    expected: [],
  },
  {
    name: 'a whole number above 32 bits binds as an integer',
    run: ({ sql }) =>
      sql.query('SELECT ?1 AS value, typeof(?1) AS type', [1800000000000]),
    expected: [{ value: 1800000000000, type: 'integer' }],
  },
  {
    name: 'text is stored unchanged',
    run: async ({ sql }) => {
      await sql.batch([CREATE_TABLE, ...TEXT_VALUES.map(createInsert)]);
      return selectValues(sql);
    },
    expected: TEXT_VALUES,
  },
  {
    name: 'text is read up to its first NUL, but whole as JSON',
    run: ({ sql }) =>
      sql.query('SELECT ?1 AS text, json_quote(?1) AS json', ['a\0b']),
    expected: [{ text: 'a', json: '"a\\u0000b"' }],
  },
  {
    name: 'query runs outside a transaction, so a pragma takes effect',
    run: async ({ sql }) => {
      await sql.query('PRAGMA foreign_keys = ON');
      return sql.query('PRAGMA foreign_keys');
    },
    expected: [{ foreign_keys: 1 }],
  },
  {
    name: "an error carries SQLite's text",
    run: async ({ sql }) => {
      const message = await getErrorMessage(sql.query('SELECT * FROM absent'));
      return message.match(/no such table: \w+/)?.[0];
    },
    expected: 'no such table: absent',
  },
  {
    name: 'batch runs a statement whose params are empty',
    run: async ({ sql }) => {
      await sql.batch([
        CREATE_TABLE,
        { sql: 'INSERT INTO item VALUES (1)', params: [] },
      ]);
      return selectValues(sql);
    },
    expected: [1],
  },
  {
    name: 'batch rolls back every statement when one fails',
    run: async ({ sql }) => {
      await sql.batch([CREATE_TABLE, createInsert('first')]);
      await getErrorMessage(
        sql.batch([createInsert('second'), createInsert('first')]),
      );
      return selectValues(sql);
    },
    expected: ['first'],
  },
  {
    name: 'a batch commits after one whose commit was refused',
    run: async ({ sql }) => {
      await sql.query('PRAGMA foreign_keys = ON');
      await sql.batch([
        CREATE_TABLE,
        {
          sql: 'CREATE TABLE link (value REFERENCES item (value) DEFERRABLE INITIALLY DEFERRED)',
        },
      ]);
      await getErrorMessage(
        sql.batch([
          createInsert('refused'),
          { sql: "INSERT INTO link VALUES ('absent')" },
        ]),
      );
      await sql.batch([createInsert('committed')]);
      await sql.open();
      return selectValues(sql);
    },
    expected: ['committed'],
  },
  {
    name: 'concurrent calls run in call order',
    run: async ({ sql }) => {
      const results = await Promise.all([
        sql.batch([CREATE_TABLE, createInsert(1)]),
        selectValues(sql),
        sql.batch([createInsert(2)]),
        selectValues(sql),
      ]);
      return [results[1], results[3]];
    },
    expected: [[1], [1, 2]],
  },
  {
    name: 'reopening keeps the rows of a pending batch',
    run: async ({ sql }) => {
      await Promise.all([
        sql.batch([CREATE_TABLE, createInsert(1)]),
        sql.open(),
      ]);
      return selectValues(sql);
    },
    expected: [1],
  },
];
