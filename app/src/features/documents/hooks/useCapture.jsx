import { useNavigation } from '@react-navigation/native';
import { formatTaxId } from '@taxdocs/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MenuRow, Sheet } from '../../../components';
import { selectBranches, sessionChanged } from '../../../store/slices/session';
import { ImportSheet } from '../../capture';

/**
 * `begin` takes "import", "Scanner" or "Deliveries", and needs the `sheets` on the screen. Each of
 * those is one company's, so among all branches it first asks which.
 */
export function useCapture(hasBranches) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const branches = useSelector(selectBranches);
  const [asking, setAsking] = useState(null);
  const [importing, setImporting] = useState(false);

  const start = useCallback(
    way => (way === 'import' ? setImporting(true) : navigation.navigate(way)),
    [navigation],
  );
  const begin = hasBranches ? setAsking : start;

  function choose(companyId) {
    navigation.setParams({ accessKey: undefined });
    dispatch(sessionChanged({ companyId }));
    setAsking(null);
    start(asking);
  }

  const sheets = (
    <>
      <Sheet
        visible={Boolean(asking)}
        title={t('documents.whichBranch')}
        onClose={() => setAsking(null)}
      >
        {branches.map(({ id, name, cnpj, uf }) => (
          <MenuRow
            key={id}
            icon="building-o"
            title={name}
            hint={`${formatTaxId(cnpj)} · ${uf}`}
            onPress={() => choose(id)}
          />
        ))}
      </Sheet>
      <ImportSheet visible={importing} onClose={() => setImporting(false)} />
    </>
  );
  return { begin, sheets };
}
