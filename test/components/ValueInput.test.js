import '../support/ComponentSetup';
import { render, screen } from '@testing-library/react-native';
import ValueInput from '../../src/Controls/ValueInput/ValueInput';
import { createColumn } from '../../src/Core/Columns';

test('a text input disables the keyboard features that rewrite a code', () => {
  render(<ValueInput column={createColumn({ name: 'Code' })} value="" />);

  expect(screen.getByLabelText('Code').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    smartInsertDelete: false,
  });
});
