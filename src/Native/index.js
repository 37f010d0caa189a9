import { Linking } from 'react-native';
import { archives } from './Archives';
import { hasPermission, requestPermission } from './CameraPermission';
import CameraPreview from './CameraPreview';
import DatePicker from './DatePicker';
import { copyFile, discardFile, pickFiles } from './Documents';
import FileImage from './FileImage';
import { files } from './Files';
import { pickImages } from './Gallery';
import { createIncomingFiles } from './IncomingFiles';
import { resizeImage } from './Resizer';
import { settings } from './Settings';
import { shareFiles } from './Sharing';
import { createSql } from './Sql';

/** Builds the device object of docs/device.md from the native libraries. */
export const createPhoneDevice = () => ({
  sql: createSql(),
  files,
  settings,
  documents: {
    pickFiles,
    copyFile,
    discardFile,
    subscribeToIncoming: createIncomingFiles().subscribe,
  },
  camera: { requestPermission, hasPermission, Preview: CameraPreview },
  gallery: { pickImages },
  images: { resizeImage, FileImage },
  DatePicker,
  archives,
  shareFiles,
  openSettings: () => Linking.openSettings(),
});
