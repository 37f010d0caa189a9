import fs from 'fs';
import { fileURLToPath } from 'url';
import { getErrorKind } from './contract/helpers';
import { createNativeError } from './fakes/disk';
import { createPhone } from './fakes/phone';

const OPTIONS = { maxSide: 2048, quality: 0.8 };
const LANDSCAPE_IMAGE = { width: 4096, height: 3072, isRotatedByExif: false };

let disk;
let resizeImage;
let nativeResize;

// An image file holds its properties as JSON.
const createImage = (name, image) =>
  disk.createCacheFile(name, JSON.stringify(image));
const readImage = path => JSON.parse(fs.readFileSync(path, 'utf8'));

/** Models ImageResizerModule.java, which reads EXIF only through a URI. */
const createResizedImage = async (
  source,
  maxWidth,
  maxHeight,
  format,
  quality,
  mode,
  onlyScaleDown,
  rotation,
  outputPath,
  keepMeta,
) => {
  const isUri = source.startsWith('file://');
  const image = readImage(isUri ? fileURLToPath(source) : source);
  const degrees = rotation + (isUri && image.isRotatedByExif ? 90 : 0);
  const [width, height] =
    degrees % 180 === 0
      ? [image.width, image.height]
      : [image.height, image.width];
  const scale = Math.min(
    maxWidth / width,
    maxHeight / height,
    onlyScaleDown ? 1 : Infinity,
  );
  return {
    path: createImage('resized.JPEG', {
      format,
      quality: Math.trunc(quality),
      hasMetadata: keepMeta,
    }),
    width: width * scale,
    height: height * scale,
  };
};

const resizePhoto = image =>
  resizeImage(createImage('photo #1.jpg', image), OPTIONS);

beforeEach(() => {
  const phone = createPhone('android');
  disk = phone.disk;
  resizeImage = phone.device.images.resizeImage;
  nativeResize = phone.nativeModules.ImageResizer.createResizedImage;
  nativeResize.mockImplementation(createResizedImage);
});

test('scales the long side down to maxSide', async () => {
  expect(await resizePhoto(LANDSCAPE_IMAGE)).toMatchObject({
    width: 2048,
    height: 1536,
  });
});

test('turns a portrait photo upright by its EXIF orientation', async () => {
  const result = await resizePhoto({
    ...LANDSCAPE_IMAGE,
    isRotatedByExif: true,
  });

  expect(result).toMatchObject({ width: 1536, height: 2048 });
});

test('does not scale a small image up', async () => {
  const size = { width: 640, height: 480 };

  expect(await resizePhoto(size)).toMatchObject(size);
});

test('writes a JPEG of quality 80 without metadata', async () => {
  const { path } = await resizePhoto(LANDSCAPE_IMAGE);

  expect(readImage(path)).toEqual({
    format: 'JPEG',
    quality: 80,
    hasMetadata: false,
  });
});

test('throws storageFull when the save fails on a full disk', async () => {
  nativeResize.mockRejectedValue(
    createNativeError('ImageResizer', "Can't save the image."),
  );
  disk.freeBytes = 0;

  expect(await getErrorKind(resizePhoto(LANDSCAPE_IMAGE))).toBe('storageFull');
});

test('rejects and removes a zero-byte result', async () => {
  const path = disk.createCacheFile('resized.JPEG', '');
  nativeResize.mockResolvedValue({ path, width: 2048, height: 1536 });
  disk.freeBytes = 0;

  expect(await getErrorKind(resizePhoto(LANDSCAPE_IMAGE))).toBe('storageFull');
  expect(fs.existsSync(path)).toBe(false);
});

test('throws fileMissing for a missing source', async () => {
  const resizing = resizeImage(`${disk.cacheDirectory}/absent.jpg`, OPTIONS);

  expect(await getErrorKind(resizing)).toBe('fileMissing');
});
