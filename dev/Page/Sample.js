import sampleText from '../samples/millbrook-fiber-build.csv?raw';

export const createSampleFile = () =>
  new File([sampleText], 'Millbrook fiber build.csv', { type: 'text/csv' });
