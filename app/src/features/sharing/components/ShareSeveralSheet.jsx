import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Card, MenuRow, Notice, ProgressBar, Sheet, Text } from '../../../components';
import { Failure } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { nameOfKey } from '../../standing';
import { buildBundle } from '../bundle';
import { useLongTask } from '../useLongTask';
import { ReadyFile } from './ReadyFile';

const KINDS = { pdf: 'file-pdf-o', zip: 'file-archive-o' };

/** Browsers open the share sheet only this soon after a tap. */
const TAP_LASTS_MS = 3000;

function Bundle({ file, included, leftOut, quick, count }) {
  const { t } = useTranslation();
  return (
    <>
      {file ? (
        // When something is missing, the user sees that before anything goes out.
        <ReadyFile
          file={file}
          hint={t('sharing.several.included', { included, count })}
          shareAtOnce={quick && !leftOut.length}
        />
      ) : (
        <Notice tone="waiting">{t('sharing.several.nothing')}</Notice>
      )}
      {leftOut.length > 0 && (
        <Card title={t('sharing.several.leftOut')}>
          {leftOut.map(({ document, part, error }) => (
            <View key={document.accessKey + part}>
              <Text variant="strong">{`${nameOfKey(document.accessKey)} · ${part.toUpperCase()}`}</Text>
              {document.issuerName ? <Text>{document.issuerName}</Text> : null}
              <Text tone="muted">{describeError(error)}</Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

export function ShareSeveralSheet({ documents, visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { running, progress, result, failure, start, cancel } = useLongTask();
  const count = documents.length;

  const build = extension =>
    start(async control => {
      const tappedAt = Date.now();
      const bundle = await dispatch(buildBundle(documents, extension, control));
      return { ...bundle, quick: Date.now() - tappedAt < TAP_LASTS_MS };
    });

  return (
    <Sheet visible={visible} title={t('sharing.several.title', { count })} onClose={onClose}>
      <Failure error={failure} />
      {result && <Bundle {...result} count={count} />}
      {running && (
        <>
          <Text>{t('sharing.several.working')}</Text>
          <ProgressBar value={progress} label={t('sharing.several.working')} />
          <Button kind="second" label={t('common.cancel')} onPress={cancel} />
        </>
      )}
      {!running &&
        !result &&
        Object.entries(KINDS).map(([extension, icon]) => (
          <MenuRow
            key={extension}
            icon={icon}
            title={t(`sharing.several.${extension}`)}
            hint={t(`sharing.several.${extension}Hint`)}
            onPress={() => build(extension)}
          />
        ))}
    </Sheet>
  );
}
