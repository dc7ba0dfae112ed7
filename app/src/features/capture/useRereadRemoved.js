import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectDocument } from '../../store/slices/documents';
import { selectRead, selectTray } from './tray';

/** Time to take away a sheet that was removed on purpose. */
const GRACE_MS = 2500;

/** Has the camera read a sheet again that left the tray unsaved, even if it never left the view. */
export function useRereadRemoved(stream) {
  const store = useStore();
  useEffect(() => {
    const isGone = key =>
      !selectRead(store.getState(), key) && !selectDocument(store.getState(), key);
    const timers = [];
    let before = selectTray(store.getState());
    const stop = store.subscribe(() => {
      const tray = selectTray(store.getState());
      const gone = tray === before ? [] : before.map(read => read.id).filter(isGone);
      before = tray;
      if (gone.length)
        timers.push(setTimeout(() => gone.filter(isGone).forEach(stream.forget), GRACE_MS));
    });
    return () => {
      stop();
      timers.forEach(clearTimeout);
    };
  }, [store, stream]);
}
