import { chooseFiles } from './BrowserDialogs';

export const createGallery = blobs => ({
  pickImages: async ({ limit }) => {
    if (!(limit >= 1)) {
      throw new RangeError(`limit must be at least 1: ${limit}`);
    }
    const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    return Promise.all(
      files
        .slice(0, limit)
        .map(async file => ({ path: await blobs.createTemporaryImage(file) })),
    );
  },
});
