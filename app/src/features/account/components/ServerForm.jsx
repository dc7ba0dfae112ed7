import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { SERVER_FORM } from '../../../api/serverAddress';
import { Button } from '../../../components';
import { Failure, FormField, useCheckedForm } from '../../../forms';
import { chooseServer } from '../session';
import { Entrance } from './Entrance';

export function ServerForm({ current, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useCheckedForm(
    SERVER_FORM,
    ({ address }) => dispatch(chooseServer(address)).then(onDone),
    { initial: { address: current ?? '' }, blame: { not_our_server: 'address' } },
  );
  return (
    <Entrance hint={t('account.server.hint')}>
      <FormField
        form={form}
        name="address"
        label={t('account.server.label')}
        icon="globe"
        placeholder={t('account.server.example')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Failure error={form.failure} />
      <Button label={t('account.server.connect')} busy={form.busy} onPress={form.submit} />
      {current ? <Button kind="link" label={t('common.cancel')} onPress={onDone} /> : null}
    </Entrance>
  );
}
