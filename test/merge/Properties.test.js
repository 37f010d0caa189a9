import fc from 'fast-check';
import {
  exportHandOver,
  launchPhone,
  mergeFrom,
  mergeZip,
  restoreZip,
  startJob,
} from '../support/HandOvers';
import {
  addPhoto,
  addRow,
  deleteRow,
  dumpReport,
  loadRows,
  readColumn,
  readPhotoContents,
  removePhoto,
  reviewRow,
  typeValue,
  undoAction,
  undoLastAction,
} from '../support/JobActions';
import {
  expectNoLeftovers,
  expectTotalsToMatchCells,
} from '../support/Snapshot';

const RUN_OPTIONS = { seed: 6, numRuns: 15 };
const YEAR_MILLISECONDS = 365 * 24 * 60 * 60 * 1000;
const EDIT_TYPES = [
  'type',
  'type',
  'type',
  'clear',
  'addPhoto',
  'addPhoto',
  'removePhoto',
  'addRow',
  'deleteRow',
];
const ALL_TYPES = [
  ...EDIT_TYPES,
  'undo',
  'undo',
  'merge',
  'merge',
  'merge',
  'merge',
];

const createSteps = types =>
  fc.array(
    fc.record({
      type: fc.constantFrom(...types),
      phoneIndex: fc.nat(2),
      senderIndex: fc.nat(2),
      rowIndex: fc.nat(3),
      columnName: fc.constantFrom('Loss', 'Note'),
      choice: fc.constantFrom('local', 'incoming'),
      clockYears: fc.integer({ min: 15, max: 90 }),
    }),
    { minLength: 6, maxLength: 24, size: 'max' },
  );

/** Every typed value and photo is unique: it is the step's `token`. */
const runStep = async (phones, step, token) => {
  const phone = phones[step.phoneIndex];
  const fibers = await readColumn(phone, 'Fiber');
  const fiber = fibers.sort()[step.rowIndex % fibers.length];
  const runnersByType = {
    type: () => typeValue(phone, fiber, step.columnName, token),
    clear: () => typeValue(phone, fiber, step.columnName, ''),
    addPhoto: () => addPhoto(phone, fiber, token),
    removePhoto: async () =>
      removePhoto(phone, fiber, (await readPhotoContents(phone, fiber))[0]),
    addRow: () => addRow(phone, 'North', token),
    deleteRow: () => deleteRow(phone, fiber),
    approve: () => reviewRow(phone, fiber, 'approved'),
    undo: async () =>
      (await phone.controllers.undo.canUndo(phone.reportId)) &&
      undoLastAction(phone),
    merge: () =>
      mergeFrom(phone, phones[step.senderIndex], { choice: step.choice }),
  };
  jest.setSystemTime(step.clockYears * YEAR_MILLISECONDS);
  return runnersByType[
    fiber === undefined && step.type !== 'merge' ? 'addRow' : step.type
  ]();
};

/** The live rows' content. Photo names and ties in row order vary by phone. */
const readContent = async phone => {
  const content = {};
  for (const { cells, review } of (await loadRows(phone)).filter(
    row => !row.isDeleted,
  )) {
    content[cells.Fiber] = {
      ...cells,
      review,
      Photo: await readPhotoContents(phone, cells.Fiber),
    };
  }
  return content;
};

const listRowTokens = ({ Fiber, Loss, Note, Photo }) =>
  [Fiber, Loss, Note, ...Photo].filter(token => token !== '');

const readTokens = async phone =>
  Object.values(await readContent(phone)).flatMap(listRowTokens);

/** The tokens that a conflict puts to the user, given both phones' `contents`. */
const listConflictTokens = ({ type, rowLabel, local, incoming }, contents) => {
  const [fiber] = rowLabel.split(' · ');
  return type === 'cell'
    ? [local.value, incoming.value]
    : contents.flatMap(content => content[fiber] ?? []).flatMap(listRowTokens);
};

/** Runs `check(phones, steps)`. The steps address the first three phones. */
const assertForPhones = (types, check) =>
  fc.assert(
    fc.asyncProperty(createSteps(types), async steps => {
      const phones = await startJob(['A', 'B', 'Supervisor']);
      await check(phones, steps);
      for (const phone of phones) {
        await expectTotalsToMatchCells(phone);
        await expectNoLeftovers(phone);
        phone.device.sql.close();
      }
    }),
    RUN_OPTIONS,
  );

const assertAfterSteps = (types, check) =>
  assertForPhones(types, async (phones, steps) => {
    for (const [index, step] of steps.entries()) {
      await runStep(phones, step, String(100 + index));
    }
    await check(phones, steps[0].choice);
  });

beforeAll(() => {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'setTimeout',
      'performance',
    ],
  });
});

afterAll(() => {
  jest.useRealTimers();
});

test('merging twice changes nothing', () =>
  assertAfterSteps(
    [...ALL_TYPES, 'approve'],
    async ([phone, sender], choice) => {
      const zipBytes = await exportHandOver(sender);
      await mergeZip(phone, zipBytes, { choice });
      const expectedReport = await dumpReport(phone);
      expect((await mergeZip(phone, zipBytes)).isEmpty).toBe(true);
      expect(await dumpReport(phone)).toEqual(expectedReport);
    },
  ));

test('without conflicts, the order of merges does not matter', () =>
  assertAfterSteps(ALL_TYPES, async phones => {
    const [first, second, third, unedited] = await Promise.all(
      phones.map(phone => exportHandOver(phone)),
    );
    const contents = [];
    for (const order of [
      [first, second, third],
      [third, second, first],
      [first, third, second],
    ]) {
      const supervisor = await restoreZip(await launchPhone(''), unedited);
      for (const zipBytes of order) {
        const { counts } = await mergeZip(supervisor, zipBytes, {
          choice: 'local',
        });
        fc.pre(counts.conflicts === 0);
      }
      contents.push(await readContent(supervisor));
    }
    expect(contents).toEqual([contents[0], contents[0], contents[0]]);
  }));

test('a settled conflict does not return, and every phone converges', () =>
  assertAfterSteps(
    [...ALL_TYPES, 'approve'],
    async ([office, ...crews], choice) => {
      for (const crew of crews) {
        await mergeFrom(office, crew, { choice });
      }
      for (const crew of crews) {
        await mergeFrom(crew, office);
        expect(await readContent(crew)).toEqual(await readContent(office));
        expect((await mergeFrom(office, crew)).isEmpty).toBe(true);
      }
    },
  ));

test('undoing a merge restores the report exactly', () =>
  assertAfterSteps(
    [...ALL_TYPES, 'approve'],
    async ([phone, sender], choice) => {
      const expectedReport = await dumpReport(phone);
      const { actionId } = await mergeFrom(phone, sender, { choice });
      fc.pre(actionId !== null);
      await undoAction(phone, actionId);
      expect(await dumpReport(phone)).toEqual(expectedReport);
    },
  ));

test('no edit vanishes unless someone chose so', () =>
  assertForPhones(ALL_TYPES, async (phones, steps) => {
    const expectedTokens = new Set(await readTokens(phones[0]));
    const finalMerges = [1, 2].map(senderIndex => ({
      ...steps[0],
      type: 'merge',
      phoneIndex: 0,
      senderIndex,
    }));

    for (const [index, step] of [...steps, ...finalMerges].entries()) {
      const phone = phones[step.phoneIndex];
      const token = String(100 + index);
      const lastAction = await phone.controllers.undo.loadLastAction(
        phone.reportId,
      );
      const tokensBefore = await readTokens(phone);
      const contents = [
        await readContent(phone),
        await readContent(phones[step.senderIndex]),
      ];
      const result = await runStep(phones, step, token);
      const tokensAfter = await readTokens(phone);

      const isMergeUndo = step.type === 'undo' && lastAction?.kind === 'merge';
      const decidedTokens = result?.items
        ? result.items.conflict.flatMap(item =>
            listConflictTokens(item, contents),
          )
        : tokensBefore.filter(() => !isMergeUndo);
      decidedTokens
        .filter(decidedToken => !tokensAfter.includes(decidedToken))
        .forEach(discardedToken => expectedTokens.delete(discardedToken));
      if (tokensAfter.includes(token)) {
        expectedTokens.add(token);
      }
    }
    expect(await readTokens(phones[0])).toEqual(
      expect.arrayContaining([...expectedTokens]),
    );
  }));
