import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';

export const createImages = blobs => {
  const resizeImage = async (path, { maxSide, quality }) => {
    if (!(quality >= 0 && quality <= 1)) {
      throw new RangeError(`quality must be from 0 to 1: ${quality}`);
    }
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(await blobs.readFile(path));
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { path: await blobs.createTemporaryImage(blob), width, height };
  };

  const FileImage = ({ path, onError, ...imageProps }) => {
    const [source, setSource] = useState(undefined);

    const reportError = useEffectEvent(error =>
      onError?.({ nativeEvent: { error: error.message } }),
    );

    useEffect(() => {
      let isCurrent = true;
      let uri;

      blobs.readFile(path).then(
        blob => {
          if (isCurrent) {
            uri = URL.createObjectURL(blob);
            setSource({ uri });
          }
        },
        error => {
          if (isCurrent) {
            reportError(error);
          }
        },
      );

      return () => {
        isCurrent = false;
        setSource(undefined);
        URL.revokeObjectURL(uri);
      };
    }, [path]);

    return <Image {...imageProps} source={source} onError={onError} />;
  };

  return { resizeImage, FileImage };
};
