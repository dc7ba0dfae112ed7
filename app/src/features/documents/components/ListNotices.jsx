import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Notice } from '../../../components';
import { syncNow } from '../../../store/slices/documents';
import { monthName, supplierName } from '../labels';
import { ToolButton } from './ToolButton';

/** Why the list may not be all that there is: filters that show nowhere else, and gaps in the search. */
export function ListNotices({ view, listing: { all, partial, items }, showsMonth }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { issuer, month, deleted } = view.filters;
  const named = issuer && all.find(each => each.issuerCnpj === issuer && each.issuerName);
  const narrowing = Object.entries({
    deleted: deleted && t('documents.filters.deleted'),
    month: showsMonth && month && monthName(t, month),
    issuer: issuer && supplierName(named ?? { issuerCnpj: issuer }),
  }).filter(([, text]) => text);
  const retry = onPress => ({ label: t('common.retry'), onPress });
  const drop = names => view.change(Object.fromEntries(names.map(name => [name, undefined])));

  return (
    <>
      {narrowing.length > 0 && (
        <View style={styles.filters}>
          {narrowing.map(([name, text]) => (
            <ToolButton
              key={name}
              on
              text={text}
              label={t('documents.filters.remove', { name: text })}
              endIcon="close"
              onPress={() => drop([name])}
            />
          ))}
        </View>
      )}
      {view.notUnderstood.length > 0 && (
        <Notice
          tone="waiting"
          icon="link"
          action={{ label: t('common.close'), onPress: () => drop(view.notUnderstood) }}
        >
          {t('documents.notUnderstood', { names: view.notUnderstood.join(', ') })}
        </Notice>
      )}
      {partial && all.length > 0 && (
        <Notice tone="waiting" action={retry(() => dispatch(syncNow()))}>
          {t('documents.partial')}
        </Notice>
      )}
      {['offline', 'failed', 'capped'].includes(items.reach) && (
        <Notice action={items.reach === 'failed' && retry(items.retry)}>
          {t(`documents.reach.${items.reach}`)}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
