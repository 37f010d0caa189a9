// A `file` is a path, or `{ name, content }` with a string or Buffer content.
// A `trigger` is an async function that presses the app's own control.
import fs from 'node:fs/promises';
import path from 'node:path';

export const SAMPLE_CSV_PATH = path.join(
  __dirname,
  '../../../dev/samples/millbrook-fiber-build.csv',
);

const loadFile = async file =>
  typeof file === 'string'
    ? { name: path.basename(file), buffer: await fs.readFile(file) }
    : { name: file.name, buffer: Buffer.from(file.content) };

const waitForLaunch = page => page.locator('[data-launched]').waitFor();

/** Resolves once the app has loaded everything that it needs offline. */
export const openApp = async page => {
  await page.goto('/?view=app');
  await waitForLaunch(page);
};

export const restartApp = async page => {
  await page.reload();
  await waitForLaunch(page);
};

const openChooser = async (page, trigger) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    trigger(),
  ]);
  return chooser;
};

/** Answers the document or gallery picker with one file or an array. */
export const pickFiles = async (page, files, trigger) => {
  const payloads = await Promise.all([files].flat().map(loadFile));
  const chooser = await openChooser(page, trigger);
  await chooser.setFiles(payloads);
};

/** Delivers `file` as another app's "Open with" does. */
export const deliverIncomingFile = async (page, file) => {
  const { name, buffer } = await loadFile(file);
  await waitForLaunch(page);
  await page.evaluate(
    ([fileName, base64]) => {
      const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([bytes], fileName));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [name, buffer.toString('base64')],
  );
};

/** Resolves `{ name, path, content }` of the file that `trigger` shares. */
export const captureSharedFile = async (page, trigger) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    trigger(),
  ]);
  const downloadPath = await download.path();
  return {
    name: download.suggestedFilename(),
    path: downloadPath,
    content: await fs.readFile(downloadPath),
  };
};

export const denyCameraPermission = async page => {
  await page.context().clearPermissions();
  // Chromium denies every permission that a grant omits.
  await page.context().grantPermissions([]);
};

export const grantCameraPermission = page =>
  page.context().grantPermissions(['camera']);

/** Makes storage full, and resolves an async function that frees it again. */
export const fillStorage = async page => {
  const { origin } = new URL(page.url());
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: 1,
  });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
};
