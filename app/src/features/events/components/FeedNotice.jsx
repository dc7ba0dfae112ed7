import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { formatMoment } from '../../../i18n/formatTime';
import { selectOnline } from '../../../store/slices/outbox';
import { selectCompany } from '../../../store/slices/session';
import { freshenCompanies } from '../useCompanySetting';

// The feed is read once an hour, and its state comes with the company and not with sync.
const REFRESH_MS = 10 * 60_000;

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
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const company = useSelector(selectCompany);
  const online = useSelector(selectOnline);
  const trouble = company && feedTrouble(t, company);
  const isWatched = online && Boolean(company?.receiveAutomatically || trouble);

  useEffect(() => {
    if (!isWatched) return undefined;
    const timer = setInterval(() => dispatch(freshenCompanies()), REFRESH_MS);
    return () => clearInterval(timer);
  }, [dispatch, isWatched]);

  if (!trouble) return null;
  const action = { label: t('events.feed.open'), onPress: () => navigate('Receiving') };
  return (
    <Notice tone="bad" style={style} action={action}>
      {trouble}
    </Notice>
  );
}

/** For the list's header: how far the feed has brought the list, if it is on. */
export function LastFeedRead(props) {
  const { t } = useTranslation();
  const company = useSelector(selectCompany);
  const lastReadAt = company?.receiveAutomatically && company.feed?.lastReadAt;
  if (!lastReadAt) return null;
  return (
    <Text variant="caption" {...props}>
      {t('events.feed.readAt', { time: formatMoment(lastReadAt) })}
    </Text>
  );
}
