import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * The row that the keyboard is on, and what clicks and keys do from there. Rows are kept by their
 * documents and not by their places, which a change from the server may shift.
 */
export function useTableCursor(table) {
  const [cursorId, setCursorId] = useState(null);
  const anchorId = useRef(null);
  // Read through a ref, so that the handlers stay the same and only the touched rows draw again.
  const latest = useRef(table);
  useLayoutEffect(() => {
    latest.current = table;
  });

  const rest = useCallback(index => {
    const { documents, idOf } = latest.current;
    anchorId.current = idOf(documents[index]);
    setCursorId(anchorId.current);
  }, []);

  const open = useCallback(
    index => {
      rest(index);
      latest.current.onOpen(latest.current.documents[index]);
    },
    [rest],
  );

  /** With `extending`, every row from the last one touched is chosen or let go along with this one. */
  const toggle = useCallback(
    (index, extending, chosen) => {
      const { documents, idOf, selection } = latest.current;
      const anchor = extending ? documents.findIndex(each => idOf(each) === anchorId.current) : -1;
      const [first, last] = [index, anchor < 0 ? index : anchor].sort((a, b) => a - b);
      selection.toggle(
        documents.slice(first, last + 1),
        chosen ?? !selection.ids.has(idOf(documents[index])),
      );
      rest(index);
    },
    [rest],
  );

  const toggleAll = useCallback(
    () => latest.current.selection.toggle(latest.current.documents),
    [],
  );

  function onKeyDown(event) {
    const { documents, idOf, selection, rowsInView, hasOpen, reveal, onOpen, onClose } = table;
    const at = documents.findIndex(each => idOf(each) === cursorId);
    const moves = {
      ArrowDown: at + 1,
      ArrowUp: at - 1,
      PageDown: at + rowsInView,
      PageUp: at - rowsInView,
      Home: 0,
      End: documents.length,
    };
    const isOnTable = event.target === event.currentTarget && at >= 0;
    if (event.key in moves && documents.length) {
      const next = Math.max(0, Math.min(documents.length - 1, moves[event.key]));
      if (event.shiftKey) toggle(next, true, true);
      else rest(next);
      reveal(next);
      if (hasOpen && !event.shiftKey) onOpen(documents[next], { inPassing: true });
    } else if (event.key === 'Enter' && isOnTable) open(at);
    else if (event.key === ' ' && isOnTable) toggle(at, event.shiftKey);
    else if (event.key === 'a' && (event.ctrlKey || event.metaKey))
      selection.toggle(documents, true);
    else if (event.key === 'Escape') (hasOpen ? onClose : selection.clear)();
    else return;
    event.preventDefault();
  }

  return { cursorId, open, toggle, toggleAll, onKeyDown };
}
