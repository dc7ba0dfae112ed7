import { nextStepOf } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Card, Text } from '../../../components';
import { selectCompany } from '../../../store/slices/session';
import { usePickFile } from '../../capture';
import { formName } from '../../standing';
import { ImportedFilesSheet } from './ImportedFilesSheet';

/** Which files the company holds of the document, and how far they are verified. */
export function DocumentFiles({ document, onShareXml }) {
  const { t } = useTranslation();
  const company = useSelector(selectCompany);
  const pickFile = usePickFile();
  const [listing, setListing] = useState(false);
  const text = (name, values) => t(`detail.files.${name}`, values);
  const { hasXml, pdfKind, xmlCheck, details, importedFiles } = document;
  const form = formName(t, document);
  // A false protocol has a notice of its own, and leaves the content true.
  const check = xmlCheck === 'unverified' && details?.protocolDiffers ? 'verified' : xmlCheck;
  const sentences = [
    text(hasXml ? 'held' : 'missing'),
    hasXml && text(check),
    pdfKind === 'full' && text('full', { form }),
  ];
  const isOfferedAtShare = pdfKind && ['import', 'coming'].includes(nextStepOf(document, company));
  return (
    <Card title={text('title')}>
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      {!hasXml && !isOfferedAtShare && (
        <Button kind="second" label={text('importXml')} onPress={() => pickFile()} />
      )}
      {hasXml && (
        <Button
          kind="second"
          icon="file-code-o"
          label={t('detail.shareXml')}
          onPress={() => onShareXml()}
        />
      )}
      {importedFiles > 0 && (
        <Button
          kind="link"
          icon="paperclip"
          label={t('detail.imported.open', { total: importedFiles })}
          onPress={() => setListing(true)}
        />
      )}
      {listing && <ImportedFilesSheet document={document} onClose={() => setListing(false)} />}
    </Card>
  );
}
