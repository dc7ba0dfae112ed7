import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Awaiting, Card, IconButton, Notice, Sheet, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { saveFile, shareFile } from '../../../platform/handOver';
import { downloadImported, useImportedFilesQuery } from '../api/importedFiles';

function FileRow({ document, file }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const { run, busy, failure } = useAction(async handOver =>
    setOutcome(await handOver(await downloadImported(document, file))),
  );
  const button = (icon, name, handOver) => (
    <IconButton
      icon={icon}
      label={t(`detail.imported.${name}`, { name: file.name })}
      disabled={busy}
      onPress={() => run(handOver)}
    />
  );
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.name}>
          <Text variant="strong">{file.name}</Text>
          <Text variant="caption">{t(`detail.imported.kinds.${file.kind}`)}</Text>
        </View>
        {button('download', 'download', saveFile)}
        {button('share-alt', 'share', shareFile)}
      </View>
      {outcome ? <Notice>{t(`sharing.outcome.${outcome}`)}</Notice> : null}
      <Failure error={failure} />
    </Card>
  );
}

/** The files that users imported, as they came, whatever the document's status. */
export function ImportedFilesSheet({ document, onClose }) {
  const { t } = useTranslation();
  const query = useImportedFilesQuery(document.id);
  return (
    <Sheet visible title={t('detail.imported.title')} onClose={onClose}>
      <Text tone="muted">{t('detail.imported.hint')}</Text>
      <Awaiting query={query} />
      {query.data?.items.map(file => (
        <FileRow key={file.id} document={document} file={file} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
