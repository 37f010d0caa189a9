import { testEveryWriteFailure } from '../support/FailEveryWrite';
import { seedReport } from '../support/TestApp';
import { createImage, takePhoto } from '../support/TestPhotos';

const seedPhotoCell = async app => {
  const { table, rows } = await seedReport(app, {
    columns: [{ name: 'Photo', type: 'photo' }],
    rows: [['']],
  });
  return {
    tableId: table.id,
    rowId: rows[0].id,
    columnId: table.columns[0].id,
  };
};

const seedImages = async app => ({
  cellIds: await seedPhotoCell(app),
  imagePaths: [await createImage(app), await createImage(app)],
});

const seedPhoto = async app => {
  const cellIds = await seedPhotoCell(app);
  return { cellIds, fileName: await takePhoto(app, cellIds) };
};

testEveryWriteFailure('keeping a photo', {
  arrange: seedImages,
  act: ({ controllers }, { cellIds, imagePaths }) =>
    controllers.photos.keepCameraImage(cellIds, imagePaths[0]),
});

testEveryWriteFailure('adding two gallery photos', {
  arrange: seedImages,
  act: ({ controllers }, { cellIds, imagePaths }) =>
    controllers.photos.keepGalleryImages(cellIds, imagePaths),
});

testEveryWriteFailure('removing a photo', {
  arrange: seedPhoto,
  act: ({ controllers }, { cellIds, fileName }) =>
    controllers.photos.removePhoto(cellIds, fileName),
});

testEveryWriteFailure('deleting a row that has a photo', {
  arrange: seedPhoto,
  act: ({ controllers }, { cellIds }) => controllers.edits.deleteRow(cellIds),
});
