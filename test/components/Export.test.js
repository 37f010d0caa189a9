import '../support/ComponentSetup';
import { act, screen } from '@testing-library/react-native';
import * as problemControllerModule from '../../src/Controllers/ProblemController';
import ExportScreen from '../../src/Screens/Export/ExportScreen';
import { renderScreen } from '../support/RenderScreen';
import { launchTestApp, seedReport } from '../support/TestApp';

beforeEach(() => jest.useFakeTimers());

test('the form appears together with the problem counts above it', async () => {
  const app = await launchTestApp();
  const { table } = await seedReport(app, {
    columns: [{ name: 'Loss' }],
    rows: [['0.02']],
  });
  let resolveCounts;
  const counts = new Promise(resolve => {
    resolveCounts = resolve;
  });
  jest
    .spyOn(problemControllerModule, 'createProblemController')
    .mockReturnValue({ countProblems: () => counts });

  await renderScreen(app.device, ExportScreen, {
    reportId: table.reportId,
    kind: 'zip',
  });
  expect(screen.queryByLabelText('File name')).toBeNull();

  await act(async () => resolveCounts({ totalCount: 0 }));
  expect(screen.getByText('No problems found.')).toBeOnTheScreen();
  expect(screen.getByLabelText('File name')).toBeOnTheScreen();
});
