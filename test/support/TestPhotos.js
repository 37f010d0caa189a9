/** `content` between JPEG's start and end markers. */
export const createJpegBytes = (content = 'pixels') =>
  Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    Buffer.from(content),
    Buffer.from([0xff, 0xd9]),
  ]);

/** Resolves the path of a temporary image, as the camera leaves one. */
export const createImage = async ({ device }, bytes = createJpegBytes()) =>
  (await device.createExternalFile('image.jpg', bytes)).path;

/** Keeps a photo in the cell `{ tableId, rowId, columnId }`; resolves its name. */
export const takePhoto = async (app, cellIds, content) =>
  app.controllers.photos.keepCameraImage(
    cellIds,
    await createImage(app, createJpegBytes(content)),
  );
