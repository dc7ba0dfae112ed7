import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const ListRef = createContext(null);

/**
 * A row's layout event comes a moment late, and FlashList 2.0 throws "not enough layouts" if the
 * list has shrunk past that row meanwhile.
 */
function Cell({ index, onLayout, ...props }) {
  const list = useContext(ListRef);
  return <View {...props} onLayout={event => list.current?.getLayout(index) && onLayout(event)} />;
}

/** A FlashList whose data may shrink at any time. */
export function LongList({ ref, ...props }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  return (
    <ListRef value={list}>
      <FlashList ref={list} CellRendererComponent={Cell} {...props} />
    </ListRef>
  );
}
