import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { FormScreen } from '@/components/form/FormScreen';

import { NumberField } from '.';

// React Native's own mock of TextInput lacks this.
beforeEach(() => (TextInput.prototype.setSelection = jest.fn()));

function Form(props) {
  const [value, setValue] = useState('');
  return (
    <FormScreen title="Run">
      <NumberField label="Length" value={value} onChangeText={setValue} {...props} />
    </FormScreen>
  );
}

function focused(props) {
  render(<Form {...props} />, { wrapper: PaperProvider });
  const field = screen.getByLabelText('Length');
  fireEvent(field, 'focus');
  return field;
}

const key = (name) => screen.queryByRole('button', { name });

it('shows the decimal pad with Next alone, while it has the cursor', () => {
  const field = focused({});
  expect(field).toHaveProp('keyboardType', 'decimal-pad');
  expect(key('Next')).toBeVisible();
  expect([key('Plus'), key('Minus')]).toEqual([null, null]);
  fireEvent(field, 'blur');
  expect(key('Next')).toBeNull();
});

it('adds one plus, and only after a term', () => {
  const field = focused({ sums: true });
  fireEvent.press(key('Plus'));
  expect(field).toHaveDisplayValue('');
  fireEvent.changeText(field, '0.4');
  fireEvent.press(key('Plus'));
  fireEvent.press(key('Plus'));
  expect(field).toHaveDisplayValue('0.4+');
});

it('selects its text once, as it gets the cursor, and never leaves that to Android', () => {
  const { setSelection } = TextInput.prototype;
  const field = focused({ sums: true, value: '0.45' });
  expect(field.props.selectTextOnFocus).toBeUndefined();
  fireEvent(field, 'layout', { nativeEvent: { layout: { width: 200, height: 58 } } });
  expect(setSelection.mock.calls).toEqual([[0, 4]]);
});

it('switches the sign', () => {
  const field = focused({ signed: true });
  fireEvent.changeText(field, '30.75');
  fireEvent.press(key('Minus'));
  expect(field).toHaveDisplayValue('-30.75');
  fireEvent.press(key('Minus'));
  expect(field).toHaveDisplayValue('30.75');
});
