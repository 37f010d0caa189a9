import { answerDialog } from './pages/Dialogs';
import { Phone } from './pages/Phone';
import { expect, expectAccessible, test } from './support';

test('the last merge is taken out after a later edit, which stays', async ({
  openPhone,
}) => {
  const office = new Phone(await openPhone());
  const crew = new Phone(await openPhone());
  await office.importJob('Area,Joint,Loss\nNorth,J1,\nNorth,J2,');
  await crew.receiveHandOver(
    await office.exportHandOver('Start'),
    'Open report',
  );
  await crew.fillRow(['North', 'J1'], { Loss: '0.10' });
  await office.mergeHandOver(await crew.exportHandOver('Monday'));
  await office.fillRow(['North', 'J2'], { Loss: '0.20' });
  const button = office.page.getByRole('button', {
    name: 'Take out last merge',
  });
  await expectAccessible(office.page);

  await button.click();
  await answerDialog(office.page, 'Undo merge?', 'Undo');

  await expect(button).toHaveCount(0);
  expect((await office.exportJob()).records.slice(1)).toEqual([
    ['North', 'J1', ''],
    ['North', 'J2', '0.20'],
  ]);
});
