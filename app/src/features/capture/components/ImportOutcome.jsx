import { keyFields } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Chip, Icon, notify, Text } from '../../../components';
import { useAction } from '../../../forms';
import { warningsOf } from '../../../store/kinds/files';
import { selectDocument } from '../../../store/slices/documents';
import { saveCaptures } from '../../../sync/actions';
import { useTheme } from '../../../theme';
import { atPlace, describeRefusal } from '../../outbox';
import { StandingChips, useOpenDocument, useStandingLabel } from '../../standing';
import { describeSkipped } from '../describeSkipped';
import { useOpenManualKey } from '../keyDrafts';
import { FirstFew } from './FirstFew';
import { KeyRow } from './KeyRow';
import { Suggestion } from './Suggestion';

/** What the server said in its reply is shown until the device has the document as it now stands. */
function Standing({ result }) {
  const labelOf = useStandingLabel();
  const document = useSelector(state => selectDocument(state, result.accessKey));
  const warnings = warningsOf(result);
  return (
    <View style={styles.chips}>
      {warnings.map(code => (
        <Chip key={code} tone="bad" label={labelOf(code, keyFields(result.accessKey))} />
      ))}
      {document && !warnings.length ? <StandingChips document={document} /> : null}
    </View>
  );
}

function ImportedRow({ result }) {
  const openDocument = useOpenDocument();
  const { accessKey } = result;
  return (
    <View style={styles.imported}>
      <KeyRow capture={{ accessKey }} markHeld={false} onPress={() => openDocument(accessKey)}>
        <Icon name="angle-right" size={18} style={styles.chevron} />
      </KeyRow>
      <Standing result={result} />
    </View>
  );
}

/** A suggestion, until the company holds its document. */
function OpenSuggestion({ suggestion, job }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const accessKey = suggestion.characters;
  const isHeld = useSelector(state => Boolean(selectDocument(state, accessKey)));
  const source = /\.pdf$/i.test(job.file.name) ? 'pdf' : 'image';
  const confirm = useAction(() => dispatch(saveCaptures([{ accessKey, source }], job.companyId)), {
    onFailure: notify.error,
  });
  if (!isHeld)
    return <Suggestion suggestion={suggestion} busy={confirm.busy} onConfirm={confirm.run} />;
  return (
    <>
      <Text tone="good" role="status">
        {t('reading.confirm.saved')}
      </Text>
      <ImportedRow result={{ accessKey }} />
    </>
  );
}

/** The ways on from a file or page that was refused: the keys that it suggests, or else typing. */
export function WaysOn({ refusal: { code, name, suggestions, digitsUnread }, job }) {
  const { t } = useTranslation();
  const openManualKey = useOpenManualKey();
  if (suggestions) {
    return suggestions.map(each => (
      <OpenSuggestion key={each.characters} suggestion={each} job={job} />
    ));
  }
  // Typing its key would be refused too.
  if (code === 'unsupported_model' || name) return null;
  return (
    <>
      {digitsUnread && <Text tone="muted">{t('reading.digitsUnread')}</Text>}
      <Button
        kind="second"
        icon="keyboard-o"
        label={t('capture.manual.name')}
        onPress={() => openManualKey()}
      />
    </>
  );
}

function Refused({ result, job }) {
  const { t } = useTranslation();
  const { hairline } = useTheme();
  const words = atPlace(result, job.file.name, describeRefusal(result, t), t);
  return (
    <View style={[styles.refused, { borderColor: hairline }]}>
      <Text tone={result.suggestions ? 'waiting' : 'bad'}>{words}</Text>
      {(result.pages || job.kind === 'picture') && <WaysOn refusal={result} job={job} />}
    </View>
  );
}

/** Everything that one file held: what was refused, then its documents, the flagged first. */
export function ImportOutcome({ job }) {
  const { t } = useTranslation();
  const { results } = job.outcome;
  const saved = new Map(results.filter(result => result.ok).map(each => [each.accessKey, each]));
  const documents = [...saved.values()].sort((a, b) => warningsOf(b).length - warningsOf(a).length);
  return (
    <>
      <FirstFew items={results.filter(result => !result.ok)}>
        {(result, index) => <Refused key={index} result={result} job={job} />}
      </FirstFew>
      <FirstFew items={documents}>
        {result => <ImportedRow key={result.accessKey} result={result} />}
      </FirstFew>
      <FirstFew items={describeSkipped(results, job.file.name, t)}>
        {line => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        )}
      </FirstFew>
    </>
  );
}

const styles = StyleSheet.create({
  imported: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chevron: { width: 14 },
  refused: { gap: 10, paddingTop: 10, borderTopWidth: 1 },
});
