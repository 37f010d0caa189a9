import fc from 'fast-check';
import { foldForSearch } from '../../src/Core/Text';
import { launchTestApp, seedReport } from '../support/TestApp';

const SEED = 20270108;

const createTextArbitrary = constraints =>
  fc.string({ unit: fc.constantFrom(...'aAéb1*?[]𝄞'), ...constraints });

const seedNotes = (app, notes) =>
  seedReport(app, {
    columns: [{ name: 'Note' }],
    rows: notes.map(note => [note]),
  });

test('a search finds exactly the rows whose folded text contains the query', async () => {
  const app = await launchTestApp();
  const property = fc.asyncProperty(
    fc.array(createTextArbitrary(), { minLength: 20, maxLength: 30 }),
    createTextArbitrary({ minLength: 1, maxLength: 3 }),
    async (notes, query) => {
      const { table } = await seedNotes(app, notes);
      const hits = await app.storage.searchRows(table, { query, limit: 30 });
      expect(hits.map(row => row.values[0])).toEqual(
        notes.filter(note =>
          foldForSearch(note).includes(foldForSearch(query)),
        ),
      );
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test.each([0, 39, 40, 41, 100])(
  'the list counts %i hits around its page size',
  async hitCount => {
    const app = await launchTestApp();
    const { table } = await seedNotes(app, [
      ...Array(hitCount).fill('flooded'),
      'dry',
    ]);
    const { itemCount, items } = await app.controllers.tree
      .createListReader(table, { query: 'flood' })
      .loadWindow({ limit: 200 });
    expect([itemCount, items.length]).toEqual([hitCount, hitCount]);
  },
);

test('a deleted row is not counted', async () => {
  const app = await launchTestApp();
  const { table } = await seedNotes(app, ['flooded', 'flooded']);
  const [row] = await app.storage.loadRows(table);
  await app.controllers.edits.deleteRow({ tableId: table.id, rowId: row.id });
  expect(await app.storage.countSearchHits(table, { query: 'flood' })).toBe(1);
});

test('Cyrillic text is folded to lower case without accents', () => {
  expect(foldForSearch('МУФТА Йошкар-Ола, ёлочный')).toBe(
    'муфта иошкар-ола, елочныи',
  );
});
