import { useNavigation } from '@react-navigation/native';
import { EVENT_CODES, offeredEvents } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../../components';
import { usePickFile } from '../../capture';
import { ImportedFilesSheet } from './ImportedFilesSheet';

const FORM_NAMES = { 55: 'DANFE', 65: 'DANFE NFC-e', 57: 'DACTE', 67: 'DACTE OS' };

/** How the authority can be made to send the XML, or "coming" when it already has been. */
function wayToXml(document, company) {
  if (document.verdict !== 'authorized') return null;
  if (document.model === '55') {
    if (offeredEvents(document).includes(EVENT_CODES.aware)) return 'aware';
    return document.manifestation === 'unknown' ? null : 'coming';
  }
  if (document.model === '65') return null;
  if (company.receiveAutomatically) return 'coming';
  return company.role === 'admin' ? 'receive' : null;
}

/** Which PDF the user has, and the action that gets the full form. */
export function DocumentFiles({ document, company, onManifest, onShareXml }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickFile = usePickFile();
  const [listing, setListing] = useState(false);
  const text = (name, values) => t(`detail.files.${name}`, values);
  const { hasXml, pdfKind, xmlCheck } = document;
  const way = hasXml ? null : wayToXml(document, company);
  const sentences = [
    text(pdfKind ?? (hasXml ? 'held' : 'missing'), {
      form: FORM_NAMES[document.model] ?? text('extract'),
    }),
    hasXml && xmlCheck !== 'mismatch' && text(xmlCheck),
    way === 'coming' && text('coming'),
  ];
  const wantsXml = !hasXml || xmlCheck === 'mismatch';
  return (
    <Card title={text('title')}>
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      {way === 'aware' && <Button kind="second" label={text('aware')} onPress={onManifest} />}
      {way === 'receive' && (
        <Button
          kind="second"
          label={text('receive')}
          onPress={() => navigation.navigate('Receiving')}
        />
      )}
      {wantsXml && (
        <Button
          kind={way === 'aware' || way === 'receive' ? 'link' : 'second'}
          label={text('importXml')}
          onPress={() => pickFile()}
        />
      )}
      {hasXml && (
        <Button
          kind="second"
          icon="file-code-o"
          label={t('detail.shareXml')}
          onPress={() => onShareXml()}
        />
      )}
      {document.importedFiles > 0 && (
        <Button
          kind="link"
          icon="paperclip"
          label={t('detail.imported.open', { total: document.importedFiles })}
          onPress={() => setListing(true)}
        />
      )}
      {listing && <ImportedFilesSheet document={document} onClose={() => setListing(false)} />}
    </Card>
  );
}
