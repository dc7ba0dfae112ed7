import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reportCrash } from '../../platform/crashReports';
import { watchIncoming } from '../../platform/incoming';
import { onAnnouncement } from '../../platform/tabs';
import { loadInbox, receive } from './inbox';

/** Takes in what other apps hand over. Gives the items that are `kept`, and those that were `lost`. */
export function useInbox() {
  const dispatch = useDispatch();
  const inbox = useSelector(state => state.incoming);
  const isWaiting = inbox.kept.length > 0;

  useEffect(() => {
    dispatch(loadInbox()).catch(reportCrash);
    return watchIncoming(shared => dispatch(receive(shared)));
  }, [dispatch]);

  // Another tab may import them first.
  useEffect(
    () => (isWaiting ? onAnnouncement(() => dispatch(loadInbox()).catch(reportCrash)) : undefined),
    [isWaiting, dispatch],
  );

  return inbox;
}
