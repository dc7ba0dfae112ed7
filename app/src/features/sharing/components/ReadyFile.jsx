import { FILE_TYPES } from '@taxdocs/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Card, Disc, Notice, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { printFile, saveFile, shareFile } from '../../../platform/handOver';
import { sizes } from '../../../theme';

/**
 * A file that was put together, with what can be done with it. With `shareAtOnce` the sheet opens
 * unasked. A later tap hands it over only if `isCurrent()` resolves to true.
 */
export function ReadyFile({ file, hint, shareAtOnce, isCurrent }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const { run, failure } = useAction(async (handOver, isNew) => {
    if (isNew || !isCurrent || (await isCurrent())) setOutcome(await handOver(file));
  });
  const isPdf = file.type === FILE_TYPES.pdf;
  const arrived = useEffectEvent(() => shareAtOnce && run(shareFile, true));
  useEffect(() => {
    arrived();
  }, [file]);

  return (
    <>
      <Card style={styles.file}>
        <Disc icon={isPdf ? 'file-pdf-o' : 'file-archive-o'} />
        <View style={styles.copy}>
          <Text variant="strong">{file.name}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
      </Card>
      {outcome ? <Notice>{t(`sharing.outcome.${outcome}`)}</Notice> : null}
      <Failure error={failure} />
      <Button icon="share-alt" label={t('sharing.share')} onPress={() => run(shareFile)} />
      <ButtonRow>
        {isPdf && (
          <Button kind="second" label={t('sharing.print')} onPress={() => run(printFile)} />
        )}
        <Button kind="second" label={t('sharing.save')} onPress={() => run(saveFile)} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: sizes.gap, padding: 14 },
  copy: { flex: 1 },
});
