import { branchesToOffer, formatTaxId, rightfulBranch } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { selectBranchCopies } from '../../standing';
import { MoveSheet } from './MoveSheet';

/** Offers Move for a document that is, or may be, another branch's. */
export function MoveNotice({ document }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const copiesIn = state => selectBranchCopies(state, document.accessKey);
  const rightful = useSelector(state => rightfulBranch(document, copiesIn(state)));
  const branches = useSelector(state => branchesToOffer(document, copiesIn(state)), shallowEqual);
  if (!branches.length) return null;
  return (
    <>
      <Notice
        tone={rightful ? 'bad' : 'info'}
        icon="building"
        action={{ label: t('dock.move.action'), onPress: () => setAsking(true) }}
      >
        {rightful
          ? t('dock.move.notice', { name: rightful.name, cnpj: formatTaxId(rightful.cnpj) })
          : t('dock.move.maybe')}
      </Notice>
      {asking && (
        <MoveSheet
          accessKey={document.accessKey}
          branches={branches}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
