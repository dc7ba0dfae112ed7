import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, notify, Screen } from '../../../components';
import { selectOperations } from '../../../store/slices/outbox';
import { sizes } from '../../../theme';
import { selectHasImports, WaitingFiles } from '../../capture';
import { retryOperations, selectObstacles } from '../../../sync/actions';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { DiscardSheet } from '../components/DiscardSheet';
import { canRetry, OperationCard } from '../components/OperationCard';

function Queue({ onDiscard, onRetry }) {
  const { t } = useTranslation();
  const operations = useSelector(selectOperations);
  const obstacles = useSelector(selectObstacles);
  const filesWait = useSelector(selectHasImports);
  const retriable = operations.filter(canRetry);

  return (
    <View style={styles.column}>
      <FlashList
        data={operations}
        keyExtractor={operation => operation.id}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <ConnectionBanner style={styles.above} />
            <WaitingFiles style={styles.above} />
            {retriable.length > 1 && (
              <Button
                label={t('outbox.retryAll')}
                style={styles.above}
                onPress={() => onRetry(retriable)}
              />
            )}
          </>
        }
        ListEmptyComponent={
          filesWait ? null : (
            <EmptyState
              icon="check-circle-o"
              title={t('outbox.empty')}
              hint={t('outbox.emptyHint')}
            />
          )
        }
        renderItem={({ item }) => (
          <OperationCard
            operation={item}
            held={Boolean(obstacles.get(item.id)?.lastError)}
            onRetry={() => onRetry([item])}
            onDiscard={() => onDiscard(item)}
          />
        )}
      />
    </View>
  );
}

export function PendingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const [discarding, setDiscarding] = useState(null);
  const retry = operations =>
    dispatch(retryOperations(operations.map(({ id }) => id))).catch(notify.error);

  return (
    <Screen title={t('outbox.title')} back={false} scroll={false}>
      {/* In a browser, a hidden FlashList mounts every one of its rows. */}
      {focused && <Queue onRetry={retry} onDiscard={setDiscarding} />}
      {discarding && <DiscardSheet operation={discarding} onClose={() => setDiscarding(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { padding: sizes.gutter },
  above: { marginBottom: sizes.gap },
});
