import {
  exportHandOver,
  launchPhone,
  mergeFrom,
  mergeMatchingRows,
  restoreZip,
  startJob,
  updateFromCsv,
} from '../support/HandOvers';
import { addFibers, readColumn, typeValue } from '../support/JobActions';

describe('Add fibers on two phones', () => {
  const addCables = async (firstCable, secondCable) => {
    const [, crewA, crewB] = await startJob(['A', 'B'], {
      content: 'emptyTemplate',
      columns: [
        { name: 'Cable', hierarchyLevel: 0 },
        { name: 'Loss', type: 'number' },
      ],
      rows: [],
    });
    await addFibers(crewA, firstCable);
    await addFibers(crewB, secondCable);
    return [crewA, crewB];
  };

  test('adds the same columns', async () => {
    const [crewA, crewB] = await addCables('C1', 'C2');
    expect((await mergeFrom(crewA, crewB)).addedColumns).toEqual([]);
  });

  test('keeps each cable’s rows together', async () => {
    const [crewA, crewB] = await addCables('C1', 'C2');
    await mergeFrom(crewA, crewB);
    expect((await readColumn(crewA, 'Fiber')).join()).toBe('1,2,3,1,2,3');
  });

  test('for one cable can be matched, with both crews’ readings', async () => {
    const [crewA, crewB] = await addCables('C1', 'c1');
    await typeValue(crewA, 1, 'Loss', '0.1');
    await typeValue(crewB, 3, 'Loss', '0.3');
    await mergeMatchingRows(crewA, crewB);
    expect(await readColumn(crewA, 'Loss')).toEqual(['0.1', '', '0.3']);
  });
});

describe('a whole design applied to a part', () => {
  const applyDesignToSouth = async () => {
    const [office] = await startJob([]);
    const crew = await restoreZip(
      await launchPhone('A'),
      await exportHandOver(office, {
        tableId: office.tableId,
        hierarchyValues: ['South'],
      }),
    );
    await updateFromCsv(crew, 'Area,Fiber\nNorth,1\nNorth,2\nSouth,3');
    await typeValue(crew, 1, 'Loss', '0.1');
    return [office, crew];
  };

  test('adds rows that can be matched with the imported ones', async () => {
    const [office, crew] = await applyDesignToSouth();
    await mergeMatchingRows(office, crew);
    expect(await readColumn(office, 'Loss')).toEqual(['0.1', '', '']);
  });

  test('stays matched when the whole report goes back', async () => {
    const [office, crew] = await applyDesignToSouth();
    await mergeMatchingRows(office, crew);
    await mergeFrom(crew, office);
    expect(await readColumn(crew, 'Note')).toEqual(['', 'planned', '']);
  });

  test('can be matched on the crew’s phone too', async () => {
    const [office, crew] = await applyDesignToSouth();
    await mergeMatchingRows(crew, office);
    expect(await readColumn(crew, 'Note')).toEqual(['', 'planned', '']);
  });
});
