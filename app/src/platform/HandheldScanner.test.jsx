import { render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { HandheldScanner } from './HandheldScanner';

jest.useFakeTimers();

const { clear, focus } = TextInput.prototype;

/** The native field as ReactEditText.kt and RCTTextInputComponentView.mm have it. */
function scannerAt({ atOnce = false } = {}) {
  const codes = [];
  let held = '';
  render(<HandheldScanner onText={code => codes.push(code)} />);
  const { props } = screen.getByTestId('handheld-scanner', { includeHiddenElements: true });
  function scan(code, { dropsClear = false } = {}) {
    for (const typed of atOnce ? [code] : code) props.onChangeText((held += typed));
    clear.mockImplementation(() => dropsClear || (held = ''));
    props.onSubmitEditing({ nativeEvent: { text: held } });
  }
  return { codes, scan };
}

test.each([false, true])('scans stay apart when clear() is dropped (whole codes: %s)', atOnce => {
  const { codes, scan } = scannerAt({ atOnce });
  scan('7891', { dropsClear: true });
  scan('7891', { dropsClear: true });
  scan('7892');
  scan('7892');
  scan('7892');
  expect(codes).toEqual(['7891', '7891', '7892', '7892', '7892']);
});

test('an Enter by itself repeats nothing', () => {
  const { codes, scan } = scannerAt();
  scan('7891', { dropsClear: true });
  scan('');
  scan('');
  expect(codes).toEqual(['7891']);
});

test('the focus is taken back, but never from another field', () => {
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({});
  scannerAt();
  focus.mockClear();
  jest.advanceTimersByTime(1000);
  expect(focus).not.toHaveBeenCalled();
  focused.mockReturnValue(null);
  jest.advanceTimersByTime(300);
  expect(focus).toHaveBeenCalledTimes(1);
});
