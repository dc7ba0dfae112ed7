import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, IconButton, Screen, Text } from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { hasZoomButtons, PdfPages } from '../../../platform/PdfPages';
import { selectDocument } from '../../../store/slices/documents';
import { selectOnline } from '../../../store/slices/outbox';
import { sizes, useTheme } from '../../../theme';
import { NoDocument } from '../../outbox';
import { nameOfKey } from '../../standing';
import { loadFile, versionOf } from '../../../sync/cache/files';
import { LinkSheet } from '../components/LinkSheet';
import { PdfNotice } from '../components/PdfNotice';
import { usePdfActions } from '../hooks/usePdfActions';

const ZOOMS = [1, 1.5, 2, 3, 4];

/** The document's current PDF. A failure is tried again when the connection returns. */
function usePdfFile(document) {
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const [state, setState] = useState({});
  const [attempt, setAttempt] = useState(0);
  const retry = () => setAttempt(attempt + 1);

  const pdfVersion = versionOf(document, 'pdf');
  const load = useEffectEvent(() => dispatch(loadFile(document, 'pdf')));
  useEffect(() => {
    let current = true;
    // The same file again would send the reader back to its first page.
    const keep = file =>
      setState(held => (held.pdfVersion === pdfVersion ? held : { file, pdfVersion }));
    load().then(
      file => current && keep(file),
      failure => current && setState({ failure }),
    );
    return () => {
      current = false;
    };
  }, [pdfVersion, online, attempt]);

  return { ...state, retry, fail: failure => setState({ failure }) };
}

function Waiting() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('common.loading')}
      color={useTheme().accent}
      style={styles.fill}
    />
  );
}

function Viewer({ document }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const actions = usePdfActions(document);
  const { file, failure, retry, fail } = usePdfFile(document);
  const [place, setPlace] = useState(null);
  const [step, setStep] = useState(0);
  const [linking, setLinking] = useState(false);
  const name = nameOfKey(document.accessKey);

  const buttons = file && (
    <>
      <IconButton icon="link" label={t('sharing.links.create')} onPress={() => setLinking(true)} />
      <IconButton icon="print" label={t('sharing.print')} onPress={actions.print} />
      <IconButton icon="download" label={t('sharing.save')} onPress={actions.download} />
    </>
  );
  return (
    <Screen title={name} actions={buttons} scroll={false}>
      <PdfNotice document={document} style={styles.notice} />
      {linking && <LinkSheet document={document} onClose={() => setLinking(false)} />}
      {!file && !failure && <Waiting />}
      {failure && (
        <EmptyState icon="file-pdf-o" title={describeError(failure)}>
          <Button kind="second" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      )}
      {file && (
        <>
          <PdfPages
            file={file}
            zoom={ZOOMS[step]}
            label={t('sharing.viewer.label', { name })}
            background={colors.hairline}
            onPage={setPlace}
            onError={fail}
          />
          <View
            style={[
              styles.bar,
              {
                backgroundColor: colors.surface,
                paddingBottom: bottom + 8,
                paddingLeft: left + (hasZoomButtons ? 8 : sizes.gutter),
                paddingRight: right + sizes.gutter,
              },
            ]}
          >
            {hasZoomButtons && (
              <>
                <IconButton
                  icon="search-minus"
                  label={t('sharing.viewer.zoomOut')}
                  disabled={step === 0}
                  onPress={() => setStep(step - 1)}
                />
                <IconButton
                  icon="search-plus"
                  label={t('sharing.viewer.zoomIn')}
                  disabled={step === ZOOMS.length - 1}
                  onPress={() => setStep(step + 1)}
                />
              </>
            )}
            <Text variant="caption" role="status" style={styles.fill}>
              {place && t('sharing.viewer.page', place)}
            </Text>
            <Button icon="share-alt" label={t('sharing.share')} onPress={actions.share} />
          </View>
        </>
      )}
    </Screen>
  );
}

export function PdfViewerScreen({ route }) {
  const document = useSelector(state => selectDocument(state, route.params.accessKey));
  if (document) return <Viewer key={document.accessKey} document={document} />;
  return (
    <Screen title="PDF" scroll={false}>
      <NoDocument />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { borderRadius: 0, paddingHorizontal: sizes.gutter },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 4,
    paddingTop: 8,
  },
});
