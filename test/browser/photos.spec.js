import { openImportedRow } from './pages/Flows';
import {
  denyCameraPermission,
  expect,
  expectAccessible,
  grantCameraPermission,
  test,
} from './support';

const openPhotoRow = (page, value = '') =>
  openImportedRow(page, {
    csv: `Name,Photo\nF1,${value}\n`,
    columns: { Photo: { type: 'Photo' } },
  });

/** A JPEG whose EXIF orientation, 6, asks for a quarter turn clockwise. */
const createRotatedJpeg = async (page, width, height) => {
  const dataUrl = await page.evaluate(
    size =>
      Object.assign(document.createElement('canvas'), size).toDataURL(
        'image/jpeg',
      ),
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const exifSegment = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  return {
    name: 'image.jpg',
    content: Buffer.concat([
      jpeg.subarray(0, 2),
      exifSegment,
      jpeg.subarray(2),
    ]),
  };
};

test('a portrait photo is stored upright, at most 2048 px long', async ({
  page,
}) => {
  const editor = await openPhotoRow(page);
  await editor.addGalleryPhotos(
    'Photo',
    await createRotatedJpeg(page, 2400, 1200),
  );
  const image = editor.getThumbnail('Job_Photo_01.jpg').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1024);
  await expect(image).toHaveJSProperty('naturalHeight', 2048);
});

test('a field takes ten photos and says so', async ({ page }) => {
  const editor = await openPhotoRow(page);
  const image = await createRotatedJpeg(page, 40, 30);
  await editor.addGalleryPhotos('Photo', Array(11).fill(image));
  await expect(editor.getThumbnail(/\.jpg$/)).toHaveCount(10);
  await expect(page.getByText('A field holds up to 10 photos')).toBeVisible();
  await expect(editor.getButton('Camera')).toBeDisabled();
});

test('the viewer swipes, zooms and removes', async ({ page }) => {
  const editor = await openPhotoRow(page);
  const file = await createRotatedJpeg(page, 400, 300);
  await editor.addGalleryPhotos('Photo', [file, file]);
  await editor.getThumbnail('Job_Photo_01.jpg').click();
  const viewer = page.getByTestId('media-frame');
  const secondImage = viewer.locator('img').nth(1);
  await expect(viewer).toBeInViewport({ ratio: 1 });
  await expect(viewer).toContainText('Gallery');
  await expectAccessible(page);

  await test.step('swipe', async () => {
    await viewer.hover({ position: { x: 360, y: 400 } });
    await page.mouse.down();
    await page.mouse.move(30, 400, { steps: 10 });
    await page.mouse.up();
    await expect(viewer).toContainText('Job_Photo_02.jpg');
  });

  await test.step('zoom', async () => {
    // The gallery ignores taps until the swipe's animation has ended.
    await expect.poll(async () => (await secondImage.boundingBox()).x).toBe(0);
    await page.mouse.dblclick(195, 400);
    await expect
      .poll(async () => (await secondImage.boundingBox()).width)
      .toBeGreaterThan(2 * page.viewportSize().width);
  });

  await test.step('remove, and undo', async () => {
    await editor.pressAndConfirm('Remove photo', 'Remove');
    await expect(viewer).toContainText('Photo 1 of 1');
    await editor.getButton('Undo').click();
    await expect(viewer).toContainText('Photo 1 of 2');
  });
});

test('an imported name without its file shows "File missing" and is not filled', async ({
  page,
}) => {
  const editor = await openPhotoRow(page, 'old_01.jpg');
  await expect(editor.getThumbnail('old_01.jpg')).toContainText('File missing');
  await expect(editor.getFilledMark('Photo')).toBeHidden();
});

test('the camera opens on the return from Settings with access granted', async ({
  page,
}) => {
  const editor = await openPhotoRow(page);
  await denyCameraPermission(page);
  const camera = await editor.openCamera('Photo');
  await camera.settingsButton.click();
  await grantCameraPermission(page);
  await page.getByRole('button', { name: 'Back to the app' }).click();
  await expect(camera.shutterButton).toBeEnabled();
});
