import { useNavigation } from '@react-navigation/native';
import { isPrintable } from '@taxdocs/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { notify } from '../../../components';
import { useAction } from '../../../forms';
import { printFile, saveFile, shareFile } from '../../../platform/handOver';
import { loadBytes, loadFile } from '../../../sync/cache/files';

/** What can be done with a document's files. `busy` names the action whose file is being fetched. */
export function usePdfActions(document) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation();

  // Fetched while the user reads, since a browser opens its share sheet only just after a tap.
  const fetchEarly = useEffectEvent(() => dispatch(loadBytes(document, 'pdf')).catch(() => {}));
  useEffect(() => {
    if (document.pdfVersion) fetchEarly();
  }, [document.accessKey, document.pdfVersion]);

  const fetching = useAction(
    async (name, extension, handOver) => {
      const file = await dispatch(loadFile(document, extension));
      // Not awaited: the buttons are free again while the system's sheet is open.
      handOver(file).then(
        outcome => outcome && notify.info(t(`sharing.outcome.${outcome}`)),
        notify.error,
      );
    },
    { onFailure: notify.error },
  );
  const action = (name, extension, handOver) => () => fetching.run(name, extension, handOver);

  return {
    available: isPrintable(document),
    busy: fetching.args[0] ?? null,
    view: () => navigation.navigate('PdfViewer', { accessKey: document.accessKey }),
    print: action('print', 'pdf', printFile),
    download: action('download', 'pdf', saveFile),
    share: action('share', 'pdf', shareFile),
    shareXml: action('shareXml', 'xml', shareFile),
  };
}
