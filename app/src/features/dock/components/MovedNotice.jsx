import { moveOf } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { goToCompany } from '../../../store/slices/session';
import { destinationOf } from '../words';

/** Where a moved document went, and the way there for a user of that branch. */
export function MovedNotice({ document }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const companies = useSelector(state => state.session.companies);
  const move = moveOf(document);
  const isSent = document.syncState !== 'local';
  const route = { name: 'Document', params: { accessKey: document.accessKey } };
  const follow = {
    label: t('dock.move.open'),
    onPress: () => dispatch(goToCompany(move.companyId, route)),
  };
  return (
    <Notice
      icon="building"
      action={isSent && companies.some(({ id }) => id === move.companyId) && follow}
    >
      {t(isSent ? 'dock.move.done' : 'dock.move.moving', { name: destinationOf(move, companies) })}
    </Notice>
  );
}
