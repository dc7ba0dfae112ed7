import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './index';

test('a busy button ignores a second press', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  screen.rerender(<Button label="Save" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});
