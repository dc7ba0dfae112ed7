import { useNavigation } from '@react-navigation/native';
import { formatTaxId } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MenuRow, Sheet } from '../../../components';
import { selectBranches, sessionChanged } from '../../../store/slices/session';
import { ImportSheet } from '../../capture';

/**
 * The ways to `scan`, to `import` and to past `deliveries`, with the `sheets` that they need. Each
 * is one company's, so among all branches they first ask which.
 */
export function useCapture(hasBranches, onBegin) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const branches = useSelector(selectBranches);
  const [asking, setAsking] = useState(null);
  const [importing, setImporting] = useState(false);

  const start = way => (way === 'import' ? setImporting(true) : navigation.navigate(way));
  const begin = way => () => {
    onBegin();
    (hasBranches ? setAsking : start)(way);
  };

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
  return {
    scan: begin('Scanner'),
    deliveries: begin('Deliveries'),
    import: begin('import'),
    sheets,
  };
}
