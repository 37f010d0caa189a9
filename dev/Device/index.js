import { createArchives } from './Archives';
import { createCamera } from './Camera';
import DatePicker from './DatePicker';
import { createDocuments } from './Documents';
import { createFiles } from './Files';
import { createGallery } from './Gallery';
import { createImages } from './Images';
import { settings } from './Settings';
import { createShareFiles } from './Share';
import { createSql } from './Sql';
import { openSettings } from './SystemSettings';

/** Builds the object described in docs/device.md from browser APIs. */
export const createDevice = async () => {
  const [sql, { files, blobs }] = await Promise.all([
    createSql(),
    createFiles(),
  ]);

  return {
    sql,
    files,
    settings,
    documents: createDocuments(blobs),
    camera: createCamera(blobs),
    gallery: createGallery(blobs),
    images: createImages(blobs),
    DatePicker,
    archives: createArchives(files, blobs),
    shareFiles: createShareFiles(blobs),
    openSettings,
  };
};
