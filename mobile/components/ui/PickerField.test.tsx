import { render } from '@testing-library/react-native';

import '@/translation';

import { PickerField } from './PickerField';

it('offers a form no focus that a phone would ignore', () => {
  const ref = jest.fn();
  render(
    <PickerField
      ref={ref}
      label="Client"
      shown={undefined}
      onPress={jest.fn()}
    />
  );
  expect(ref).not.toHaveBeenCalled();
});
