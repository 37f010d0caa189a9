import fs from 'fs';
import { createPhone, PLATFORMS } from './fakes/phone';

const IMAGE_NAMES = [
  'VisionCamera_1.jpg',
  'rn_image_picker_lib_temp_1.png',
  '5f0c.JPEG',
];
const INCOMING_FILE_NAME = '9B1DEB4D';

test.each(PLATFORMS)(
  'on %s, only leftover images are removed',
  async platform => {
    const { disk } = createPhone(platform);
    const {
      removeTemporaryImages,
    } = require('../../src/Native/TemporaryImages');
    for (const name of [...IMAGE_NAMES, INCOMING_FILE_NAME]) {
      disk.createCacheFile(name, 'content');
    }

    await removeTemporaryImages();

    expect(fs.readdirSync(disk.cacheDirectory)).toEqual([INCOMING_FILE_NAME]);
  },
);
