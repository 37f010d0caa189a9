import '../support/ComponentSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import AppProvider from '../../src/Context/AppProvider';
import PhotoThumbnail from '../../src/Controls/Photos/PhotoThumbnail';
import { createTestDevice } from '../support/TestDevice';

const PHOTO = { fileName: 'a_01.jpg', uri: 'Reports/Job/photos/a_01.jpg' };

const FileImage = props => <View testID="file-image" {...props} />;

const renderThumbnail = () => {
  render(
    <AppProvider device={{ ...createTestDevice(), images: { FileImage } }}>
      <PhotoThumbnail photo={PHOTO} />
    </AppProvider>,
  );
  return screen.getByTestId('file-image');
};

test('a thumbnail passes a path, and leaves the device to decode at its size', () => {
  const image = renderThumbnail();
  expect(image).toHaveProp('path', `/documents/${PHOTO.uri}`);
  expect(image).not.toHaveProp('resizeMethod');
});

test('a photo whose file cannot be loaded shows "File missing"', () => {
  fireEvent(renderThumbnail(), 'error');
  expect(screen.getByText('File missing')).toBeOnTheScreen();
});
