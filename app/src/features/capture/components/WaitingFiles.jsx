import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { isFaultless, isUnderWay } from '../../../store/operations';
import { selectImports } from '../imports';

/** Leads to the files that are still on their way in, or that need the user. */
export function WaitingFiles({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useSelector(selectImports).filter(
    job => !isFaultless(job) && job.state !== 'discarding',
  );
  if (!jobs.length) return null;

  const stuck = jobs.filter(job => !isUnderWay(job)).length;
  const show = { label: t('capture.file.show'), onPress: () => navigation.navigate('FileImport') };
  return (
    <Notice tone={stuck ? 'bad' : 'waiting'} action={show} style={style}>
      {t(stuck ? 'capture.file.needYou' : 'capture.file.onTheirWay', {
        count: stuck || jobs.length,
      })}
    </Notice>
  );
}
