import '../support/ComponentSetup';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../../App';
import HomeScreen from '../../src/Screens/Home/HomeScreen';
import { exportHandOver, restoreZip, seedJob } from '../support/HandOvers';
import { finishAnimations } from '../support/Overlays';
import { launchTestApp } from '../support/TestApp';
import { takePhoto } from '../support/TestPhotos';

const COLUMNS = [
  { name: 'Area', hierarchyLevel: 0 },
  { name: 'Fiber' },
  { name: 'Loss', type: 'number', required: true, rangeMax: 0.3, unit: 'dB' },
  { name: 'Status', type: 'choice', choices: ['Spliced', 'Stored'] },
  { name: 'Date', type: 'date' },
  { name: 'Photo', type: 'photo', allowsNotApplicable: true },
];
const ROWS = [
  ['North', 'F1', '0.5', 'Spliced', '2027-02-30', ''],
  ['North', 'F2', '0', '', '', ''],
  ['', 'F3', '', '', '', ''],
];
const CSV_TEXT = 'Area,Fiber,Loss\nNorth,F1,0.1\nSouth,F4,\n';

/** Stores a report, and a hand-over of it that has one more photo. */
const seedDevice = async () => {
  const phone = await seedJob(await launchTestApp(), {
    columns: COLUMNS,
    rows: ROWS,
  });
  const { device, storage, controllers, reportId, tableId } = phone;
  const table = await storage.loadTable(tableId);
  const rows = await controllers.route.loadRows(table, { path: '', limit: 3 });
  const rowId = rows.find(row => row.values.includes('F1')).id;
  const getCell = columnName => ({
    reportId,
    tableId,
    rowId,
    columnId: table.columns.find(({ name }) => name === columnName).id,
  });
  const fileName = await takePhoto(phone, getCell('Photo'));
  const otherPhone = await restoreZip(
    await launchTestApp(),
    await exportHandOver(phone),
  );
  await takePhoto(otherPhone, {
    ...getCell('Photo'),
    tableId: otherPhone.tableId,
  });
  const zipBytes = await exportHandOver(otherPhone);

  device.camera = { Preview: View, requestPermission: async () => true };
  device.images.FileImage = View;
  device.documents.subscribeToIncoming = () => () => {};
  return {
    device,
    controllers,
    reportId,
    tableId,
    getCell,
    fileName,
    zipBytes,
  };
};

const createCsvFile = ({ device }) =>
  device.createExternalFile('Design.csv', CSV_TEXT);

const openArchive = async ({ device, controllers, zipBytes }) =>
  controllers.archives.openArchive(
    await device.createExternalFile('Job.zip', zipBytes),
  );

const getReportParams = ({ reportId }) => ({ reportId });
const getTableParams = ({ reportId, tableId }) => ({ reportId, tableId });

// Each case is [route name, a text of its loaded state, getParams(seed)].
const ROUTE_CASES = [
  ['Home', '1 report', () => ({})],
  ['Settings', 'Storage used', () => ({})],
  ['Files', '1 item', () => ({})],
  [
    'Import',
    'Header line',
    async seed => ({ files: [await createCsvFile(seed)] }),
  ],
  ['NewReport', 'Splice sheet', () => ({})],
  ['Columns', '6 columns', getTableParams],
  ['Report', 'Completion by Area', getReportParams],
  ['Hierarchy', 'North', getTableParams],
  [
    'AddFibers',
    'Fiber count',
    seed => ({ ...getTableParams(seed), hierarchyValues: [] }),
  ],
  ['RowEditor', 'Out of range', seed => seed.getCell('Loss')],
  ['ColumnRun', '7', seed => seed.getCell('Loss')],
  ['ColumnRun', 'Stored', seed => seed.getCell('Status')],
  ['ColumnRun', 'Pick a date', seed => seed.getCell('Date')],
  ['ColumnRun', 'Camera', seed => seed.getCell('Photo')],
  ['ColumnRun', 'Same as', seed => seed.getCell('Fiber')],
  ['Camera', 'Photo', seed => seed.getCell('Photo')],
  [
    'PhotoViewer',
    'Remove photo',
    seed => ({ ...seed.getCell('Photo'), fileName: seed.fileName }),
  ],
  ['Photos', '1 photo', getReportParams],
  [
    'PhotoReview',
    'Go to row',
    ({ reportId, fileName }) => ({ reportId, fileName }),
  ],
  ['Problems', /Loss/, getReportParams],
  ['History', 'Export history', getReportParams],
  [
    'Export',
    'Export hand-over',
    ({ reportId }) => ({ reportId, kind: 'handOver' }),
  ],
  [
    'HandOver',
    'Preview merge',
    async seed => ({ archive: await openArchive(seed) }),
  ],
  [
    'UpdateCsv',
    'Key columns',
    async seed => ({
      ...getTableParams(seed),
      file: await createCsvFile(seed),
    }),
  ],
  [
    'MergePreview',
    'Apply merge',
    async seed => {
      const { contentDirectory: directory } = await openArchive(seed);
      const preview = await seed.controllers.merges.previewMerge({ directory });
      return { directory, preview };
    },
  ],
];

/** Resolves the navigation prop of Home. */
const renderApp = async device => {
  jest.useFakeTimers();
  render(<App device={device} />);
  await finishAnimations();
  return screen.UNSAFE_getByType(HomeScreen).props.navigation;
};

/** Advances the fake timers, on which controllers yield, until `promise` settles. */
const resolveWithTimers = async promise => {
  const onSettled = jest.fn();
  Promise.resolve(promise).then(onSettled, onSettled);
  await waitFor(() => expect(onSettled).toHaveBeenCalled(), { timeout: 30000 });
  return promise;
};

// seedDevice runs on real timers.
beforeEach(() => jest.useRealTimers());

test('every route has a case', async () => {
  const { device } = await seedDevice();

  const navigation = await renderApp(device);

  expect(new Set(ROUTE_CASES.map(([routeName]) => routeName))).toEqual(
    new Set(navigation.getState().routeNames),
  );
});

test.each(ROUTE_CASES)(
  '%s renders "%s" without a console error',
  async (routeName, expectedText, getParams) => {
    const consoleError = jest.spyOn(console, 'error').mockClear();
    const seed = await seedDevice();
    const navigation = await renderApp(seed.device);
    const params = await resolveWithTimers(getParams(seed));

    await act(async () => navigation.navigate(routeName, params));
    await finishAnimations();

    expect(await screen.findAllByText(expectedText)).not.toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  },
);
