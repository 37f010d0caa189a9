import { render, screen } from '@testing-library/react-native';
import RNFS from 'react-native-fs';
import FileImage from '../../src/Native/FileImage';

jest.mock('react-native-fs', () => ({ exists: jest.fn(), stat: jest.fn() }));

const PATH = '/Documents/Reports/Été 1/photos/a_01.jpg';

const setModifiedAt = modifiedAt => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.stat.mockResolvedValue({
    size: 100,
    mtime: new Date(modifiedAt),
    isDirectory: () => false,
  });
};

const renderImage = props => {
  render(<FileImage path={PATH} testID="photo" {...props} />);
  return screen.findByTestId('photo');
};

beforeEach(() => setModifiedAt(1000));

test('loads the path as an encoded file URI', async () => {
  const { uri } = (await renderImage()).props.source;

  expect(uri.split('?')[0]).toBe(
    'file:///Documents/Reports/%C3%89t%C3%A9%201/photos/a_01.jpg',
  );
});

test('decodes at the displayed size', async () => {
  expect((await renderImage()).props.resizeMethod).toBe('resize');
});

test('a new file at the same path gets a different cache key', async () => {
  const firstUri = (await renderImage()).props.source.uri;
  setModifiedAt(2000);

  expect((await renderImage()).props.source.uri).not.toBe(firstUri);
});

test('a recycled view does not show its previous path', async () => {
  await renderImage();

  screen.rerender(<FileImage path="/Documents/b.jpg" testID="photo" />);

  expect(screen.queryByTestId('photo')).toBeNull();
  expect((await screen.findByTestId('photo')).props.source.uri).toContain(
    '/b.jpg',
  );
});

test('a missing file still reaches the Image, which owns onError', async () => {
  RNFS.exists.mockResolvedValue(false);
  const onError = jest.fn();

  const image = await renderImage({ onError });

  expect(image.props.onError).toBe(onError);
});
