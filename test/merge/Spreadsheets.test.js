import { startJob, updateFromCsv } from '../support/HandOvers';
import { readColumn } from '../support/JobActions';

/** Resolves the column's values after an update from `storedValues` to `fileValues`. */
const updateValues = async (type, storedValues, fileValues) => {
  const [phone] = await startJob([], {
    columns: [{ name: 'Fiber' }, { name: 'Value', type }],
    rows: storedValues.map((value, index) => [`F${index}`, value]),
  });
  const lines = fileValues.map((value, index) => `F${index};"${value}"`);
  await updateFromCsv(phone, ['Fiber;Value', ...lines].join('\r\n'), {
    keyNames: ['Fiber'],
  });
  return readColumn(phone, 'Value');
};

test.each([
  ['number', '0.10', '0,1'],
  ['number', '0.1', '0.100'],
  ['number', '+.5', '0.5'],
  ['number', '\u221219.0', '-19'],
  ['number', '51.1234567891', '51,12345679'],
  ['text', '007', '7'],
  ['text', '12,50', '12,5'],
  ['text', '+4917012345', '4917012345'],
  ['text', '485754431234', '4,85754E+11'],
  ['text', '03.04.2026', '3/4/2026'],
  ['text', '1-2-10', '01/02/2010'],
  ['text', 'two\r\nlines ', 'two\nlines'],
  ['date', '2026-04-03', '03/04/2026'],
])(
  'the %s %j saved as %j is unchanged',
  async (type, storedValue, fileValue) => {
    expect(await updateValues(type, [storedValue], [fileValue])).toEqual([
      storedValue,
    ]);
  },
);

test.each([
  ['number', '10', '1'],
  ['number', '0.14', '0.1'],
  ['number', '1.4e-9', '1e-9'],
  ['text', '7', '007'],
  ['text', '1.1', '1.10'],
  ['text', '1-2-10', '2-1-10'],
  ['text', '485754431234', '485754000000'],
  ['text', '89490200001234567891', '89490200001234567892'],
])('the %s %j revised to %j changes', async (type, storedValue, fileValue) => {
  expect(await updateValues(type, [storedValue], [fileValue])).toEqual([
    fileValue,
  ]);
});

test.each([
  [['25/04/2026', '04/03/2026', '05/06/2026']],
  [['4/25/2026', '3/4/2026', '6/5/2026']],
])('one date settles the order of %j', async fileValues => {
  expect(
    await updateValues('date', ['2026-04-25', '2026-04-03', ''], fileValues),
  ).toEqual(['2026-04-25', '2026-03-04', '2026-06-05']);
});

describe('keys without their zeros', () => {
  const startCabinets = async rows => {
    const columns = [{ name: 'Cabinet', hierarchyLevel: 0 }, { name: 'Port' }];
    return (await startJob([], { columns, rows }))[0];
  };

  test('match their rows in a reordered and re-sorted file', async () => {
    const phone = await startCabinets([
      ['007', '01'],
      ['007', '02'],
    ]);
    expect((await updateFromCsv(phone, 'Port;Cabinet\n2;7\n1;7')).isEmpty).toBe(
      true,
    );
  });

  test('put a new row in the existing node', async () => {
    const phone = await startCabinets([
      ['007', '01'],
      ['007', '02'],
    ]);
    await updateFromCsv(phone, 'Cabinet,Port\n7,1\n7,2\n7,10');
    expect(await readColumn(phone, 'Cabinet')).toEqual(['007', '007', '007']);
  });

  test('are new in a file that also has the stored spelling', async () => {
    const phone = await startCabinets([
      ['1.10', 'A'],
      ['1.10', 'B'],
    ]);
    await updateFromCsv(phone, 'Cabinet,Port\n1.1,A\n1.10,A\n1.10,B');
    expect(await readColumn(phone, 'Cabinet')).toEqual(['1.1', '1.10', '1.10']);
  });

  test('are named when two of them became one', async () => {
    const phone = await startCabinets([
      ['C1', '1.1'],
      ['C1', '1.10'],
    ]);
    await expect(
      updateFromCsv(phone, 'Cabinet,Port\nC1,1.1\nC1,1.1'),
    ).rejects.toMatchObject({
      kind: 'duplicateKeys',
      details: { keys: ['C1 · 1.1'] },
    });
  });
});
