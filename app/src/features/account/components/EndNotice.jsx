import { DEMO } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { describeError } from '../../../i18n/describeError';

/** Why the user is signed out, when they did not ask for it. */
export function EndNotice() {
  const { t } = useTranslation();
  const { endReason, endDetails } = useSelector(state => state.session);
  if (!endReason) return null;
  const what = t(`account.ended.${endDetails?.cause}`, {
    days: DEMO.idleDays,
    defaultValue: describeError({ code: endReason }),
  });
  return <Notice>{endDetails?.hasOthers ? `${what} ${t('account.ended.others')}` : what}</Notice>;
}
