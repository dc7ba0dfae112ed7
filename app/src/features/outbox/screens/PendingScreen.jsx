import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ButtonRow, EmptyState, ListSkeleton, notify, Screen } from '../../../components';
import { isImport } from '../../../store/kinds/files';
import { selectOperation, selectPending } from '../../../store/slices/outbox';
import { dismissOperations, retryOperations, selectObstacles } from '../../../sync/actions';
import { sizes } from '../../../theme';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { DiscardSheet } from '../components/DiscardSheet';
import { OperationCard } from '../components/OperationCard';
import { StrandedWork } from '../components/StrandedWork';
import { canRetry, isOver } from '../describeOperation';
import { strandedCaptures } from '../stranded';

/** Deleting a colleague's document, or asking the authority again, is for one card's own button. */
const isRetriedWithAll = operation =>
  canRetry(operation) && !isOver(operation) && operation.errorCode !== 'captured_elsewhere';

function Nothing() {
  const { t } = useTranslation();
  const loaded = useSelector(state => state.outbox.loaded && !state.outbox.keeping);
  const isStranded = useSelector(state => strandedCaptures(state).keys.length > 0);
  if (!loaded) return <ListSkeleton />;
  return isStranded ? null : (
    <EmptyState icon="check-circle-o" title={t('outbox.empty')} hint={t('outbox.emptyHint')} />
  );
}

function Queue({ onDiscard }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const operations = useSelector(selectPending);
  const obstacles = useSelector(selectObstacles);
  const companyId = useSelector(state => state.session.companyId);
  const act = (thunk, some) => () => dispatch(thunk(some.map(({ id }) => id))).catch(notify.error);
  const forAll = [
    ['main', 'outbox.retryAll', retryOperations, operations.filter(isRetriedWithAll)],
    ['second', 'outbox.dismissAll', dismissOperations, operations.filter(isOver)],
  ].filter(([, , , some]) => some.length > 1);
  const showFiles = () => navigation.navigate('FileImport');

  return (
    <View style={styles.column}>
      {/* In a browser, FlashList throws when rows leave while it is measuring them. */}
      <FlatList
        data={operations}
        keyExtractor={operation => operation.id}
        contentContainerStyle={styles.content}
        windowSize={5}
        ListHeaderComponent={
          <>
            <ConnectionBanner style={styles.above} />
            <StrandedWork style={styles.above} />
            {forAll.length > 0 && (
              <View style={styles.above}>
                <ButtonRow>
                  {forAll.map(([kind, label, thunk, some]) => (
                    <Button key={label} kind={kind} label={t(label)} onPress={act(thunk, some)} />
                  ))}
                </ButtonRow>
              </View>
            )}
          </>
        }
        ListEmptyComponent={Nothing}
        renderItem={({ item }) => (
          <OperationCard
            operation={item}
            held={Boolean(obstacles.get(item.id)?.lastError)}
            onRetry={act(retryOperations, [item])}
            onDismiss={act(dismissOperations, [item])}
            onDiscard={() => onDiscard(item)}
            onShowFiles={isImport(item) && item.companyId === companyId && showFiles}
          />
        )}
      />
    </View>
  );
}

export function PendingScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const [chosen, setChosen] = useState(null);
  // It may be sent while the sheet is open, which changes what discarding it means.
  const discarding = useSelector(state => chosen && (selectOperation(state, chosen.id) ?? chosen));

  return (
    <Screen title={t('outbox.title')} back={false} scroll={false}>
      {/* A hidden list would be drawn again at each step of every operation. */}
      {focused && <Queue onDiscard={setChosen} />}
      {discarding && <DiscardSheet operation={discarding} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { padding: sizes.gutter },
  above: { marginBottom: sizes.gap },
});
