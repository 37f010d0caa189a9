import { openApp, pickFiles } from '../support';
import { AuditPage } from './AuditPage';
import { HierarchyPage } from './HierarchyPage';
import { HomePage } from './HomePage';
import { ImportPage } from './ImportPage';
import { ReportPage } from './ReportPage';
import { RowEditorPage } from './RowEditorPage';

/** The name of the report and of its one table. */
export const PLANTED_NAME = 'Audit';
export const PLANTED_REDO_NOTE = 'Clean and splice again';
export const PLANTED_COUNTS = {
  'Rows sent back': 1,
  'Missing fields': 2,
  'Invalid values': 1,
  'Out of range': 1,
  'Missing photo files': 1,
};

// Loss is the one required column: North is 50% complete, South 75%, and all 62%.
const CSV_LINES = [
  'Area,Fiber,Loss,Photo',
  'North,F1,0.1,',
  'North,F2,,',
  'North,F3,high,',
  'North,F4,0.3,',
  'South,F5,0.45,',
  'South,F6,0.05,lost.jpg',
  'South,F7,,',
  'South,F8,0.2,',
];

const importPlantedCsv = async page => {
  const importPage = new ImportPage(page);
  await pickFiles(
    page,
    { name: `${PLANTED_NAME}.csv`, content: CSV_LINES.join('\n') },
    () => new HomePage(page).importButton.click(),
  );
  await importPage.columns.setInHierarchy('Area');
  await importPage.columns.setInHierarchy('Fiber', false);
  await importPage.columns.editColumn('Loss', {
    type: 'Number',
    unit: 'dB',
    rangeMax: '0.3',
    switches: ['Required'],
  });
  await importPage.columns.editColumn('Photo', { type: 'Photo' });
  await importPage.save();
};

/**
 * Launches the app and creates a report whose only problems are PLANTED_COUNTS.
 * Ends on its overview, and resolves the page objects.
 */
export const openPlantedReport = async page => {
  const audit = new AuditPage(page);
  const editor = new RowEditorPage(page);
  const report = new ReportPage(page);
  const tree = new HierarchyPage(page);
  await openApp(page);
  await importPlantedCsv(page);

  await report.openTable(PLANTED_NAME);
  await tree.expandNodes('South');
  await tree.openRow('F8');
  await editor.chooseAction('Redo');
  await audit.submitReview(
    { mark: 'Redo', note: PLANTED_REDO_NOTE },
    'Send 1 row back',
  );
  await editor.goBack();
  await audit.goBackTo('Report overview');
  return { audit, editor, report, tree };
};
