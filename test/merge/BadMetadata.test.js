import {
  exportHandOver,
  mergeZip,
  restoreZip,
  rewriteEntry,
  rewriteZip,
  startJob,
} from '../support/HandOvers';
import { addPhoto } from '../support/JobActions';
import { takeSnapshot } from '../support/Snapshot';

const MANIFEST = 'splicebook/manifest.json';
const ROWS = 'splicebook/rows-1.jsonl';

const editText = (name, edit) => zipBytes => rewriteEntry(zipBytes, name, edit);

/** Edits the entry's last JSON line, so that valid rows precede the fault. */
const editJson = (name, edit) =>
  editText(name, text =>
    text.replace(/.+(?=\n?$)/, line => {
      const record = JSON.parse(line);
      edit(record);
      return JSON.stringify(record);
    }),
  );

const editManifest = edit => editJson(MANIFEST, edit);
const editRow = edit => editJson(ROWS, edit);

const CASES_BY_KIND = {
  handOverTooNew: {
    'a newer format': editText(MANIFEST, () => '{"formatVersion":2}'),
  },
  handOverUnsafe: {
    'a report id that is a path': editManifest(
      ({ report }) => (report.id = '../Reports'),
    ),
    'a CSV name that is a path': editManifest(
      ({ tables }) => (tables[0].exportFileName = '../x.csv'),
    ),
    'a photo name that is a path': editRow(
      ({ photos }) => (photos[0].fileName = '..\\..\\x.jpg'),
    ),
    'a photo named ".."': editRow(({ photos }) => (photos[0].fileName = '..')),
  },
  handOverInvalid: {
    'a manifest that is not JSON': editText(MANIFEST, text =>
      text.slice(0, 40),
    ),
    'a null manifest': editText(MANIFEST, () => 'null'),
    'no tables': editManifest(manifest => (manifest.tables = [])),
    'an unknown column type': editManifest(
      ({ tables }) => (tables[0].columns[0].type = 'video'),
    ),
    'a repeated column': editManifest(
      ({ tables: [{ columns }] }) => (columns[1] = columns[0]),
    ),
    'no rows file': zipBytes => rewriteZip(zipBytes, zip => zip.remove(ROWS)),
    'a missing last row': editText(ROWS, text => text.replace(/.+\n$/, '')),
    'a truncated last row': editText(ROWS, text => text.slice(0, -9)),
    'rows out of order': editRow(row => (row.order = 0)),
    'a value that is not text': editRow(row => (row.values[0] = 7)),
    'too few values': editRow(row => row.values.pop()),
    'a change to an unknown column': editRow(
      ({ changes }) => (changes[0].field = 'unknown'),
    ),
    'a repeated change': editRow(({ changes }) => changes.push(changes[0])),
    'an impossible time': editRow(
      ({ photos }) => (photos[0].takenAt = '2026-13-01T00:00:00.000Z'),
    ),
    'two photos of one name': editRow(({ photos }) =>
      photos.push({ ...photos[0], id: 'other' }),
    ),
  },
};

const CASES = Object.entries(CASES_BY_KIND).flatMap(([kind, cases]) =>
  Object.entries(cases).map(([title, corruptZip]) => [title, kind, corruptZip]),
);

let office;
let validZip;

beforeAll(async () => {
  let crew;
  [office, crew] = await startJob(['A']);
  await addPhoto(crew, 1, 'north');
  await addPhoto(crew, 3, 'south');
  validZip = await exportHandOver(crew);
});

test.each(CASES)(
  '%s is refused as %s, and changes nothing',
  async (_title, kind, corruptZip) => {
    const zipBytes = await corruptZip(validZip);
    const before = await takeSnapshot(office);
    await expect(mergeZip(office, zipBytes)).rejects.toMatchObject({ kind });
    await expect(
      restoreZip(office, zipBytes, { asNewJob: true }),
    ).rejects.toMatchObject({ kind });
    expect(await takeSnapshot(office)).toEqual(before);
  },
);

test('a hand-over cannot claim the table of another report', async () => {
  const zipBytes = await editManifest(({ report }) => (report.id = 'other'))(
    validZip,
  );
  await expect(restoreZip(office, zipBytes)).rejects.toMatchObject({
    kind: 'handOverInvalid',
  });
});
