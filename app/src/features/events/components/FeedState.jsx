import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Awaiting, Button, Card, Facts, notify, Text } from '../../../components';
import { useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { formatMoment } from '../../../i18n/formatTime';
import { saveFile } from '../../../platform/handOver';
import { downloadFeedItem } from '../api/authoritySettings';

const NAMES = { nfe: 'NF-e', cte: 'CT-e' };

function Family({ family, lastReadAt, nextReadAt, stoppedAt, problem, message, failures }) {
  const { t } = useTranslation();
  return (
    <Card title={t('events.feed.family', { name: NAMES[family] })}>
      <Facts
        rows={[
          [
            t('events.feed.lastRead'),
            lastReadAt ? formatMoment(lastReadAt) : t('events.feed.never'),
          ],
          [t('events.feed.nextRead'), nextReadAt && formatMoment(nextReadAt)],
          [t('events.feed.stoppedAt'), stoppedAt && formatMoment(stoppedAt)],
          [t('events.feed.failures'), failures || null],
        ]}
      />
      {problem ? <Text tone="bad">{describeError({ code: problem })}</Text> : null}
      {message ? (
        <Text variant="caption" selectable>
          {message}
        </Text>
      ) : null}
    </Card>
  );
}

function Gap({ family, fromNsu, toNsu, foundAt, expiredAt, message }) {
  const { t } = useTranslation();
  const count = toNsu - fromNsu + 1;
  const state = (expiredAt && 'expired') || (message ? 'refused' : 'fetching');
  return (
    <View>
      <Text variant="strong">
        {t('events.feed.gap', { count, name: NAMES[family], fromNsu, toNsu })}
      </Text>
      <Text variant="caption">
        {t(`events.feed.${state}`, { time: formatMoment(foundAt), message })}
      </Text>
    </View>
  );
}

function UnreadableItem({ company, item }) {
  const { t } = useTranslation();
  const save = useAction(
    async () => {
      const told = await saveFile(await downloadFeedItem(company.id, item.id));
      if (told) notify.success(t('events.feed.saved'));
    },
    { onFailure: notify.error },
  );
  const name = [NAMES[item.family], item.nsu && `NSU ${item.nsu}`, formatMoment(item.receivedAt)]
    .filter(Boolean)
    .join(' · ');
  if (company.role !== 'admin') return <Text variant="strong">{name}</Text>;
  return <Button kind="second" icon="download" label={name} busy={save.busy} onPress={save.run} />;
}

/** The last good read of each family, and whatever the feed has failed to bring. */
export function FeedState({ company, query }) {
  const { t } = useTranslation();
  const { families = [], gaps = [], unreadable = [] } = query.data ?? {};
  return (
    <>
      <Awaiting query={query} />
      {families.map(family => (
        <Family key={family.family} {...family} />
      ))}
      {gaps.length > 0 && (
        <Card title={t('events.feed.gaps')}>
          <Text tone="muted">{t('events.feed.gapsHint')}</Text>
          {gaps.map(gap => (
            <Gap key={gap.id} {...gap} />
          ))}
        </Card>
      )}
      {unreadable.length > 0 && (
        <Card title={t('events.feed.unreadable')}>
          <Text tone="muted">{t('events.feed.unreadableHint')}</Text>
          {unreadable.map(item => (
            <UnreadableItem key={item.id} company={company} item={item} />
          ))}
        </Card>
      )}
    </>
  );
}
