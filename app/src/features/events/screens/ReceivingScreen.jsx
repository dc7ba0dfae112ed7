import { checkCertificate } from '@taxdocs/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Choice, ConfirmSheet, Heading, Notice, Screen, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { saveReceiving, useFeedQuery } from '../api/authoritySettings';
import { isCertificateProblem, useCertificateAction } from '../certificate';
import { feedTrouble } from '../components/FeedNotice';
import { FeedState } from '../components/FeedState';
import { freshenCompanies, useCompanySetting } from '../useCompanySetting';

const MAIL = {
  mailCancellations: 'ban',
  mailFeedDown: 'chain-broken',
  mailCertificateExpiry: 'id-card-o',
};
const POLL_MS = 5000;

/** The feed's report, kept fresh while it is in sight, and with it the company's summary. */
function useFeedReport(company) {
  const dispatch = useDispatch();
  const isLive = useIsFocused() && company.receiveAutomatically;
  const query = useFeedQuery(company.id, { pollingInterval: isLive ? POLL_MS : 0 });
  useEffect(() => void dispatch(freshenCompanies()), [dispatch, query.data]);
  return query;
}

export function ReceivingScreen() {
  const { t } = useTranslation();
  const { company, isAdmin, save, saving, error } = useCompanySetting();
  const report = useFeedReport(company);
  const toCertificate = useCertificateAction();
  const [isOrdering, setOrdering] = useState(false);
  const certificate = checkCertificate(company);
  const refusal = !isCertificateProblem(error?.code) && error;
  const trouble = feedTrouble(t, company);

  async function change(name, isOn) {
    await save(name, id => saveReceiving(id, { [name]: isOn }));
    setOrdering(false);
    report.refetch();
  }

  const toggle = (name, icon, props) => (
    <Choice
      key={name}
      role="switch"
      icon={icon}
      title={t(`events.receiving.${name}`)}
      hint={t(`events.receiving.${name}Hint`)}
      checked={Boolean(company[name])}
      disabled={!isAdmin || Boolean(saving)}
      onPress={() => change(name, !company[name])}
      {...props}
    />
  );
  const resume = isAdmin &&
    company.receiveAutomatically &&
    company.feed?.down?.stopped && {
      label: t('events.feed.resume'),
      onPress: () => change('receiveAutomatically', true),
    };
  const dismiss = isAdmin &&
    company.feedNotice && {
      label: t('events.feed.leaveOff'),
      onPress: () => change('receiveAutomatically', false),
    };

  return (
    <Screen title={t('events.receiving.title')}>
      {isAdmin ? null : <Notice icon="lock">{describeError({ code: 'admin_only' })}</Notice>}
      {trouble ? (
        <Notice tone="bad" action={resume || dismiss}>
          {trouble}
        </Notice>
      ) : null}
      {certificate.ok ? null : (
        <Notice tone={error ? 'bad' : 'waiting'} action={toCertificate}>
          {describeError(certificate)}
        </Notice>
      )}
      {refusal ? <Notice tone="bad">{describeError(refusal)}</Notice> : null}
      {toggle('consultAfterCapture', 'search')}
      {toggle('receiveAutomatically', 'inbox')}
      <Notice icon="exclamation-triangle">{t('events.receiving.clash')}</Notice>
      {toggle('awareAutomatically', 'eye', {
        ...(!company.awareAutomatically && { onPress: () => setOrdering(true) }),
        ...(!company.awareAutomatically &&
          !company.receiveAutomatically && {
            disabled: true,
            hint: describeError({ code: 'feed_off' }),
          }),
      })}
      <FeedState company={company} query={report} />
      <Heading>{t('events.receiving.mail')}</Heading>
      <Text variant="caption">{t('events.receiving.mailHint')}</Text>
      {Object.entries(MAIL).map(([name, icon]) => toggle(name, icon))}
      <ConfirmSheet
        visible={isOrdering}
        title={t('events.receiving.awareAutomatically')}
        message={t('events.receiving.order', { company: company.name })}
        onClose={() => setOrdering(false)}
        confirm={{
          label: t('events.receiving.giveOrder'),
          busy: saving === 'awareAutomatically',
          onPress: () => change('awareAutomatically', true),
        }}
      >
        <Notice tone="waiting" icon="gavel">
          {t('events.receiving.duty')}
        </Notice>
      </ConfirmSheet>
    </Screen>
  );
}
