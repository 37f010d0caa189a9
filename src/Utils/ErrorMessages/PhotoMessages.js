export default {
  tooManyPhotos: ({ limit }) => ({
    title: 'Too many photos',
    message: `A field holds up to ${limit} photos. Remove one to add another.`,
  }),
  photoUnreadable: () => ({
    title: 'Can’t read that picture',
    message: 'It is damaged or not a picture. Take or choose another.',
  }),
  cameraUnavailable: () => ({
    title: 'Camera not available',
    message: 'This phone has no camera, or another app is using it.',
  }),
};
