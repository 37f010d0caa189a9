import { describeValue } from '../../src/Screens/MergePreview/Items/ItemTexts';

test.each([
  ['', 'No photos'],
  ['N/A', 'N/A'],
  ['a.jpg|b.jpg', '2 photos'],
])('the photo cell "%s" is described as "%s"', (value, expected) => {
  expect(describeValue({ type: 'photos', local: { value } }, 'local')).toBe(
    expected,
  );
});
