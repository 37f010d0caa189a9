import { readStoredFile } from './Exports';
import { launchTestApp, seedReport } from './TestApp';

export const LOSS_COLUMNS = [
  { name: 'Area', hierarchyLevel: 0 },
  {
    name: 'Loss',
    type: 'number',
    required: true,
    allowsNotApplicable: true,
    rangeMax: 0.3,
    unit: 'dB',
  },
];

/** Resolves the controller's result and the PDF's text. Needs PdfEnvironment. */
export const exportPdf = async (app, report) => {
  const output = await app.controllers.pdf.exportProgressReport({
    reportId: report.id,
  });
  const bytes = readStoredFile(app, output.files[0].path);
  return { ...output, ...(await global.readPdf(bytes)) };
};

/** As `exportPdf`, for a new report with the `fields` of `seedReport`. */
export const exportSeededPdf = async fields => {
  const app = await launchTestApp();
  const { report } = await seedReport(app, {
    columns: LOSS_COLUMNS,
    ...fields,
  });
  return exportPdf(app, report);
};

/** One row of LOSS_COLUMNS in each of `nodeCount` nodes. */
export const createNodeRows = (nodeCount, loss) =>
  Array.from({ length: nodeCount }, (_, index) => [`N${index + 1}`, loss]);
