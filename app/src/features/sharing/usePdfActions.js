import { useNavigation } from '@react-navigation/native';
import { isPrintable } from '@taxdocs/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { notify } from '../../components';
import { printFile, saveFile, shareFile } from '../../platform/handOver';
import { loadBytes, loadFile } from '../../sync/cache/files';

/** What can be done with a document's files. `busy` names the action whose file is being fetched. */
export function usePdfActions(document) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [busy, setBusy] = useState(null);
  const running = useRef(false);

  // Fetched while the user reads, since a browser opens its share sheet only just after a tap.
  const fetchEarly = useEffectEvent(() => dispatch(loadBytes(document, 'pdf')).catch(() => {}));
  useEffect(() => {
    if (document.pdfVersion) fetchEarly();
  }, [document.accessKey, document.pdfVersion]);

  const action = (name, extension, handOver) => async () => {
    if (running.current) return;
    running.current = true;
    setBusy(name);
    try {
      const file = await dispatch(loadFile(document, extension)).finally(() => {
        running.current = false;
        setBusy(null);
      });
      const outcome = await handOver(file);
      if (outcome) notify.info(t(`sharing.outcome.${outcome}`));
    } catch (error) {
      notify.error(error);
    }
  };

  return {
    available: isPrintable(document),
    busy,
    view: () => navigation.navigate('PdfViewer', { accessKey: document.accessKey }),
    print: action('print', 'pdf', printFile),
    download: action('download', 'pdf', saveFile),
    share: action('share', 'pdf', shareFile),
    shareXml: action('shareXml', 'xml', shareFile),
  };
}
