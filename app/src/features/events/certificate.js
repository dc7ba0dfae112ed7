import { useNavigation } from '@react-navigation/native';
import { checkCertificate } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { selectOnline } from '../../store/slices/documents';
import { selectCompany } from '../../store/slices/session';
import { freshenCompanies } from './useCompanySetting';

export const isCertificateProblem = code => Boolean(code?.startsWith('certificate_'));

/** Before refusing for want of a certificate: an admin may just have uploaded one elsewhere. */
export const recheckCertificate = () => async (dispatch, getState) => {
  const state = getState();
  if (selectOnline(state) && !checkCertificate(selectCompany(state)).ok) {
    await dispatch(freshenCompanies());
  }
};

/** A notice's action that leads to the certificate. */
export function useCertificateAction() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return { label: t('events.prompt.open'), onPress: () => navigate('Certificate') };
}
