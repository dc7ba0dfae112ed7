import { formatTaxId } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MenuRow, notify, Sheet, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { selectOnline } from '../../../store/slices/outbox';
import { moveDocument } from '../../../sync/dockActions';
import { nameOfKey } from '../../standing';

/** Says what a move does, and asks to which of `branches`. */
export function MoveSheet({ accessKey, branches, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { run, busy, failure } = useAction(async branch => {
    await dispatch(moveDocument(accessKey, branch));
    notify.info(t(online ? 'dock.move.moving' : 'dock.move.queued', { name: branch.name }));
    onClose();
  });
  return (
    <Sheet visible title={t('dock.move.title', { title: nameOfKey(accessKey) })} onClose={onClose}>
      <Text>{t('dock.move.explanation')}</Text>
      {branches.map(branch => (
        <MenuRow
          key={branch.id}
          icon="building"
          title={t('dock.move.to', { name: branch.name })}
          hint={formatTaxId(branch.cnpj)}
          disabled={busy}
          onPress={() => run(branch)}
        />
      ))}
      <Failure error={failure} />
    </Sheet>
  );
}
