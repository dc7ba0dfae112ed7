import { KEY_LENGTH, readScan } from '@taxdocs/core';
import { getStringAsync } from 'expo-clipboard';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  Facts,
  Icon,
  notify,
  Screen,
  Text,
} from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { sizes } from '../../../theme';
import { Cautions } from '../components/Cautions';
import { KeyCrop } from '../components/KeyCrop';
import { KeyField } from '../components/KeyField';
import { KeyListReport } from '../components/KeyListReport';
import { factsOf, selectIssuerName } from '../describeKey';
import { selectPlace } from '../../../sync/keptList';
import { drafts } from '../keyDrafts';
import { charactersOf, isKeyLike, listIn, pasteKey } from '../keyEditing';
import { captureOf, scannedAt } from '../tray';
import { useSaveCapture } from '../useSaveCapture';
import { useSaveList } from '../useSaveList';
import { useScannerBurst } from '../useScannerBurst';

function problemWith(scan, t) {
  const isJustText = scan.code === 'no_key' && !scan.lookalike;
  return isJustText ? t('capture.manual.noKey') : describeError(scan);
}

export function ManualKeyScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { save, saving } = useSaveCapture();
  const place = useSelector(selectPlace);
  const field = useRef(null);
  const [value, setValue] = useState(() => pasteKey(drafts.get(place)?.text ?? ''));
  const [crop, setCrop] = useState(drafts.get(place)?.crop);
  const list = useMemo(() => listIn(value.text), [value.text]);
  const saveList = useSaveList(left => change(pasteKey(left)));
  const [letters, setLetters] = useState(false);
  const burst = useScannerBurst();

  const scan = value.scan ?? readScan(value.text);
  const typed = charactersOf(value.text);
  const characters = scan.key ?? (isKeyLike(typed) ? typed : '');
  const issuerName = useSelector(state => selectIssuerName(state, characters));
  // A key is not wrong for being unfinished, until the user says that it is finished.
  const isJudged = value.submitted || crop || typed.length >= KEY_LENGTH || !isKeyLike(typed);
  const problem = !list && !scan.ok && isJudged && problemWith(scan, t);

  function change(next) {
    burst.note();
    setValue(next);
    if (!next.text) setCrop(undefined);
    drafts.set(place, { text: next.text, crop: next.text && crop });
  }

  /** A handheld scanner ends with Enter, and its read is an arrival. */
  async function submit(text, scanTime) {
    const final = value.scan ?? readScan(text);
    if (list) saveList.run(list);
    else if (!final.ok) setValue({ text, submitted: Boolean(text) });
    else {
      const capture = captureOf(final, 'manual');
      if (await save(scanTime ? scannedAt(capture, scanTime) : capture)) drafts.delete(place);
    }
  }

  async function paste() {
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) change({ ...pasteKey(text), submitted: true });
    else notify.info(t('capture.manual.nothingToPaste'));
  }

  return (
    <Screen title={t('capture.manual.name')} scroll={false}>
      {/* Save follows the form, and stays above the keyboard when the form does not fit. */}
      <View style={styles.form}>
        <Column style={styles.column}>
          {crop ? <KeyCrop uri={crop} /> : null}
          <KeyField
            ref={field}
            value={value}
            count={list ? null : characters.length}
            letters={letters}
            invalid={Boolean(problem)}
            onChange={change}
            onSubmit={text => submit(text, burst.timeOfScan())}
          />
          {list ? (
            <KeyListReport list={list} />
          ) : problem || scan.ok ? (
            <View role={problem ? 'alert' : 'status'} style={styles.verdict}>
              <Icon
                name={problem ? 'exclamation-circle' : 'check-circle'}
                tone={problem ? 'bad' : 'good'}
              />
              <Text variant="strong" tone={problem ? 'bad' : 'good'} style={styles.form}>
                {problem || t('capture.manual.valid')}
              </Text>
            </View>
          ) : (
            <Text tone="muted">{t('capture.manual.where')}</Text>
          )}
          <Cautions cautions={scan.cautions} />
          <ButtonRow>
            <Button kind="second" icon="paste" label={t('capture.manual.paste')} onPress={paste} />
            <Button
              kind="second"
              label={letters ? '123' : 'ABC'}
              onPress={() => setLetters(!letters)}
            />
          </ButtonRow>
          {scan.lookalike || list ? null : (
            <Card title={t('capture.manual.facts')}>
              <Facts rows={[...factsOf(characters, t), [t('capture.fields.issuer'), issuerName]]} />
            </Card>
          )}
        </Column>
      </View>
      <View style={[styles.footer, { paddingBottom: bottom + sizes.gap }]}>
        <Button
          label={list ? t('reading.list.save', { count: list.scans.length }) : t('common.save')}
          busy={saving || saveList.busy}
          disabled={list ? !list.scans.length : !scan.ok}
          onPress={() => submit(value.text)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexShrink: 1 },
  column: { paddingBottom: 4 },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
    paddingTop: 8,
  },
});
