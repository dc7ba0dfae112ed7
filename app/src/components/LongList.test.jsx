import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LongList } from './LongList';

// Jest has no layout, so the window and each row are given a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

jest.useFakeTimers();

const listOf = data => <LongList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

test('a layout event that comes after its row has left the list is dropped', () => {
  render(listOf(['one', 'two', 'three']));
  let cell = screen.getByText('three');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(['one']));
  const late = () =>
    act(() => void onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } }));
  expect(late).not.toThrow();
  expect(screen.queryByText('three')).toBeNull();
});
