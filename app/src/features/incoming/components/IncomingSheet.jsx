import { formatTaxId } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ButtonRow, Choice, Notice, notify, Sheet, Text } from '../../../components';
import { useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { selectScope } from '../../../store/scope';
import { sizes } from '../../../theme';
import { deliver, sortItems } from '../deliver';
import { forget } from '../inbox';
import { useInbox } from '../useInbox';
import { IncomingItems } from './IncomingItems';

const NONE = [];

function CompanyChoice({ companies, chosenId, onChoose }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('incoming.company')} style={{ gap: sizes.gap }}>
      <Text variant="section">{t('incoming.company')}</Text>
      {companies.map(({ id, name, cnpj, uf }) => (
        <Choice
          key={id}
          title={name}
          hint={`${formatTaxId(cnpj)} · ${uf}`}
          checked={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}

/** Shows what another app has handed over, and asks which company gets it. */
export function IncomingSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { kept, lost } = useInbox();
  const isSignedIn = useSelector(state => state.session.phase === 'signedIn');
  const companies = useSelector(state => (selectScope(state) ? state.session.companies : NONE));
  const openId = useSelector(state => state.session.companyId);
  const [picked, setPicked] = useState(null);
  const [leaving, setLeaving] = useState(false);
  const [putOffAt, setPutOffAt] = useState(null);

  const isOpen = ({ id }) => id === openId;
  const ordered = [...companies.filter(isOpen), ...companies.filter(each => !isOpen(each))];
  // With several companies and none open, no guess is safe.
  const usual = openId || companies.length === 1 ? ordered[0] : undefined;
  const company = companies.find(({ id }) => id === picked) ?? usual;

  const accept = useAction(async () => {
    await dispatch(deliver(kept, company.id));
    setPicked(null);
  });
  const discard = useAction(
    async () => {
      await dispatch(forget(kept));
      setLeaving(false);
      setPicked(null);
      accept.clear();
      notify.info(t('incoming.discarded'));
    },
    { onFailure: notify.error },
  );

  const { files, texts } = sortItems(kept);
  const mustWait = kept.length > 0 && !companies.length;
  const latest = `${kept.at(-1)?.id} ${lost.length}`;
  const putOff = () => setPutOffAt(latest);
  const visible =
    kept.length + lost.length > 0 && !accept.busy && !(mustWait && putOffAt === latest);

  const isAsking = leaving && kept.length > 0;
  const close = () => (kept.length ? setLeaving(!leaving) : discard.run());

  const footer = kept.length > 0 && (
    <ButtonRow>
      <Button kind="second" label={t('incoming.discard')} onPress={() => discard.run()} />
      {isAsking ? (
        <Button label={t('incoming.keep')} onPress={() => setLeaving(false)} />
      ) : mustWait ? (
        <Button label={t('incoming.later')} onPress={putOff} />
      ) : (
        <Button
          label={t(files.length ? 'incoming.import' : 'incoming.continue')}
          disabled={!company}
          onPress={() => accept.run()}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet
      visible={visible}
      title={t(isAsking ? 'incoming.leaving' : 'incoming.title')}
      footer={footer}
      onClose={mustWait ? putOff : close}
    >
      {accept.failure ? <Notice tone="bad">{describeError(accept.failure)}</Notice> : null}
      {lost.map(({ id, name, errorCode }) => (
        <Notice key={id} tone="bad">
          {`${name ?? t('incoming.text')}: ${describeError({ code: errorCode })}`}
        </Notice>
      ))}
      {kept.length > 0 && <IncomingItems items={[...files, ...texts]} />}
      {mustWait && (
        <Notice>{t(isSignedIn ? 'incoming.afterCompany' : 'incoming.afterSignIn')}</Notice>
      )}
      {kept.length > 0 && !mustWait && !isAsking && (
        <CompanyChoice companies={ordered} chosenId={company?.id} onChoose={setPicked} />
      )}
    </Sheet>
  );
}
