import { AppError } from '../../src/Core/AppError';
import { launchTestApp, seedReport } from '../support/TestApp';

let app;
let getItemSpy;

// Relaunches on a disk that is too full to open the settings store.
beforeEach(async () => {
  const firstApp = await launchTestApp();
  await seedReport(firstApp, { columns: [{ name: 'Note' }] });
  await firstApp.controllers.settings.updateSettings({ crewName: 'Crew A' });
  getItemSpy = jest
    .spyOn(firstApp.device.settings, 'getItem')
    .mockRejectedValue(new AppError('storageFull'));
  app = await launchTestApp(firstApp.device);
});

test('reports are listed while the settings are unreadable', async () => {
  expect(await app.controllers.summaries.listReportSummaries()).toHaveLength(1);
});

test('an unreadable last location counts as none', async () => {
  expect(await app.controllers.locations.loadLocation()).toBeNull();
});

test('an update after space is freed keeps the other stored settings', async () => {
  getItemSpy.mockRestore();

  await app.controllers.settings.updateSettings({ lastDelimiter: ';' });

  expect(await app.controllers.settings.loadSettings()).toMatchObject({
    crewName: 'Crew A',
    lastDelimiter: ';',
  });
});
