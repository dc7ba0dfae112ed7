import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { formatMoment } from '../../../i18n/formatTime';
import { selectOnline } from '../../../store/slices/outbox';
import { selectBranches, selectCompany } from '../../../store/slices/session';
import { freshenCompanies } from '../useCompanySetting';

// The feed is read once an hour, and its state comes with the company and not with sync.
const REFRESH_MS = 10 * 60_000;

function useFreshFeeds(hasFeed) {
  const dispatch = useDispatch();
  const isWatched = useSelector(selectOnline) && hasFeed;
  useEffect(() => {
    if (!isWatched) return undefined;
    const timer = setInterval(() => dispatch(freshenCompanies()), REFRESH_MS);
    return () => clearInterval(timer);
  }, [dispatch, isWatched]);
}

/** Why the company's feed brings nothing, in words, or null while it works or was turned off. */
export function feedTrouble(t, { feedNotice, feed }) {
  if (feedNotice)
    return t('events.feed.turnedOff', { reason: describeError({ code: feedNotice }) });
  if (!feed?.down) return null;
  const { since, problem, stopped } = feed.down;
  return t(stopped ? 'events.feed.partlyStopped' : 'events.feed.down', {
    time: formatMoment(since),
    reason: describeError({ code: problem }),
  });
}

/** What the feed knows of and has not brought, in words, or null. */
export function feedShortfall(t, { feed }) {
  const count = feed ? feed.missing + feed.unreadable : 0;
  return count ? t('events.feed.shortfall', { count }) : null;
}

/** For above the list: nothing, unless the feed has been down for a day or was stopped. */
export function FeedNotice({ style }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const company = useSelector(selectCompany);
  const trouble = company && feedTrouble(t, company);

  if (!trouble) return null;
  const action = { label: t('events.feed.open'), onPress: () => navigate('Receiving') };
  return (
    <Notice tone="bad" style={style} action={action}>
      {trouble}
    </Notice>
  );
}

/** For the list's header: how far the feed has brought the list. Of several branches, the least. */
export function LastFeedRead(props) {
  const { t } = useTranslation();
  const branches = useSelector(selectBranches);
  const reads = branches
    .map(branch => branch.receiveAutomatically && branch.feed?.lastReadAt)
    .filter(Boolean)
    .sort();
  useFreshFeeds(branches.some(branch => branch.receiveAutomatically || branch.feedNotice));
  if (!reads.length) return null;
  const time = formatMoment(reads[0]);
  return (
    <Text variant="caption" {...props}>
      {reads.length === branches.length
        ? t('events.feed.readAt', { time })
        : t('events.feed.readAtSome', { time, read: reads.length, total: branches.length })}
    </Text>
  );
}
