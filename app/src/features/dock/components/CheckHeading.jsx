import { checkProgress, moveOf, objectionTo } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Icon, Notice, notify, ProgressBar, Text, Touchable } from '../../../components';
import { undoDelete } from '../../../sync/actions';
import { sizes } from '../../../theme';
import { nameOfKey, useObjectionWords, useOpenDocument } from '../../standing';
import { destinationOf, issuerOf, joined, kilosOf, volumesOf } from '../words';

/** A colleague may delete or move the note, or its issuer cancel it, in mid-check. */
function Upset({ document }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const wordsOf = useObjectionWords();
  const companies = useSelector(state => state.session.companies);
  const move = moveOf(document);
  if (move) {
    const follows = companies.some(({ id }) => id === move.companyId);
    const name = destinationOf(move, companies);
    return (
      <Notice tone="waiting" icon="building">
        {t(follows ? 'dock.check.moved' : 'dock.check.movedAway', { name })}
      </Notice>
    );
  }
  if (document.deletedAt) {
    const restore = () => dispatch(undoDelete([document.accessKey])).catch(notify.error);
    return (
      <Notice
        tone="waiting"
        icon="trash-o"
        action={{ label: t('dock.check.restore'), onPress: restore }}
      >
        {t('dock.check.deleted')}
      </Notice>
    );
  }
  const objection = objectionTo(document);
  if (!objection) return null;
  const { icon, message } = wordsOf(objection, document);
  return (
    <Notice tone="bad" icon={icon}>
      {message}
    </Notice>
  );
}

/** Which note is being checked, and how far. */
export function CheckHeading({ document, orderNumbers, onRest }) {
  const { t } = useTranslation();
  const open = useOpenDocument();
  const { checked, total } = checkProgress(document);
  const progress = t('dock.check.progress', { checked, total });
  const about = joined(
    nameOfKey(document.accessKey),
    orderNumbers.length > 0 && t('dock.order', { numbers: orderNumbers.slice(0, 3).join(', ') }),
    [volumesOf(t, document), kilosOf(document.details.volumes?.grossKg)].filter(Boolean).join(', '),
  );
  return (
    <View style={styles.heading}>
      <Upset document={document} />
      <Touchable style={styles.note} onPress={() => document.deletedAt || open(document.accessKey)}>
        <View style={styles.copy}>
          <Text variant="title" style={styles.issuer}>
            {issuerOf(document)}
          </Text>
          <Text variant="caption">{about}</Text>
        </View>
        {!document.deletedAt && <Icon name="angle-right" tone="muted" size={20} />}
      </Touchable>
      <View>
        <ProgressBar value={checked / total} label={progress} />
        <View style={styles.progress}>
          <Text variant="caption">{progress}</Text>
          {checked < total && <Button kind="link" label={t('dock.check.rest')} onPress={onRest} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, paddingTop: sizes.gap },
  note: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 8 },
  copy: { flex: 1 },
  issuer: { fontWeight: '700' },
  progress: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
