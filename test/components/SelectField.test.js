import '../support/ComponentSetup';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import SelectField from '../../src/Controls/SelectField';
import { OverlayWrapper, pressButton } from '../support/Overlays';

jest.useFakeTimers();

const OPTIONS = [
  { value: ',', label: 'Comma' },
  { value: ';', label: 'Semicolon' },
];

// The Jest preset runs as iOS, the variant that the browser tests cannot reach.
describe('the iOS wheel', () => {
  const selectSemicolon = async () => {
    const onChange = jest.fn();
    render(
      <SelectField
        label="Delimiter"
        options={OPTIONS}
        value=","
        onChange={onChange}
      />,
      { wrapper: OverlayWrapper },
    );
    await pressButton('Delimiter');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', ';', 1);
    return onChange;
  };

  test('commits the selection on Done', async () => {
    const onChange = await selectSemicolon();

    await pressButton('Done');

    expect(onChange.mock.calls).toEqual([[';']]);
  });

  test('discards the selection on Close', async () => {
    const onChange = await selectSemicolon();

    await pressButton('Close');

    expect(onChange).not.toHaveBeenCalled();
  });
});
