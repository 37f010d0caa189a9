import ImageResizer from '@bam.tech/react-native-image-resizer';
import { assertWritten, runWrite } from './FileErrors';
import { convertPathToUri } from './FileUris';

// The library rotates the pixels by the EXIF orientation before it applies this.
const EXTRA_ROTATION = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
// Metadata would carry the GPS position into exported photos.
const KEEP_METADATA = false;

export const resizeImage = async (sourcePath, { maxSide, quality }) => {
  const { path, width, height } = await runWrite([sourcePath], () =>
    ImageResizer.createResizedImage(
      // Android cannot read the EXIF orientation from a path without a scheme.
      convertPathToUri(sourcePath),
      maxSide,
      maxSide,
      'JPEG',
      Math.round(quality * 100),
      EXTRA_ROTATION,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ),
  );
  await assertWritten(path);
  return { path, width, height };
};
