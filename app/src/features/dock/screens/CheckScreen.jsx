import { useIsFocused } from '@react-navigation/native';
import { checkedItems, checkOf, hasGoods, tickersOf } from '@taxdocs/core';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Awaiting,
  EmptyState,
  IconButton,
  ListSkeleton,
  LongList,
  notify,
  Screen,
  Text,
} from '../../../components';
import { describeError } from '../../../i18n/describeError';
import { HandheldScanner } from '../../../platform/HandheldScanner';
import { selectAnyDocument, selectDocumentsLoaded } from '../../../store/slices/documents';
import { changeCheck } from '../../../sync/dockActions';
import { sizes } from '../../../theme';
import { SignalNotice } from '../../capture';
import { CheckHeading } from '../components/CheckHeading';
import { Footer } from '../components/Footer';
import { GoodsCamera } from '../components/GoodsCamera';
import { ItemRow } from '../components/ItemRow';
import { RemarkSheet } from '../components/RemarkSheet';
import { ReportButton } from '../components/ReportButton';
import { useContents } from '../useContents';
import { useGoodsScan } from '../useGoodsScan';

const NONE = [];

function Checklist({ document, contents: { items, orderNumbers }, scanning }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const list = useRef(null);
  const [opened, setOpened] = useState(null);
  const { accessKey } = document;
  const check = checkOf(document);
  const { signal, onText } = useGoodsScan(accessKey, items, number =>
    list.current?.scrollToIndex({ index: number - 1, viewPosition: 0.3 }),
  );

  const marks = useMemo(() => {
    const remarks = new Map();
    for (const each of check.remarks) {
      remarks.set(each.item, [...(remarks.get(each.item) ?? NONE), each]);
    }
    return { tickers: tickersOf(check), remarks };
  }, [check]);

  const onTick = useCallback(
    (number, ticked) =>
      dispatch(changeCheck(accessKey, { [ticked ? 'right' : 'unticked']: [number] })).catch(
        notify.error,
      ),
    [dispatch, accessKey],
  );

  async function tickTheRest() {
    const checked = checkedItems(check);
    const rest = items.map(item => item.position).filter(number => !checked.has(number));
    await dispatch(changeCheck(accessKey, { right: rest }));
    const undo = () => dispatch(changeCheck(accessKey, { unticked: rest })).catch(notify.error);
    notify.info(t('dock.check.restDone', { count: rest.length }), {
      label: t('common.undo'),
      onPress: undo,
    });
  }

  return (
    <>
      <View style={styles.column}>
        {focused && !opened && <HandheldScanner onText={onText} />}
        {scanning && (
          <View style={styles.camera}>
            <GoodsCamera paused={Boolean(opened)} onText={onText} />
          </View>
        )}
        <LongList
          ref={list}
          data={items}
          extraData={marks}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <CheckHeading
              document={document}
              orderNumbers={orderNumbers}
              onRest={() => tickTheRest().catch(notify.error)}
            />
          }
          ListFooterComponent={
            <Text variant="caption" style={styles.hint}>
              {t('dock.check.hint')}
            </Text>
          }
          renderItem={({ item }) => (
            <ItemRow
              item={item}
              ticked={marks.tickers.has(item.position)}
              remarks={marks.remarks.get(item.position) ?? NONE}
              isLast={item.position === items.length}
              onTick={onTick}
              onOpen={setOpened}
            />
          )}
        />
        {signal && (
          <View style={styles.signal}>
            <SignalNotice {...signal} />
          </View>
        )}
      </View>
      <Footer>
        <ReportButton document={document} />
      </Footer>
      {opened && items[opened - 1] && (
        <RemarkSheet
          document={document}
          item={items[opened - 1]}
          remarks={marks.remarks.get(opened) ?? NONE}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

/** A note's items, to tick, scan or remark on. It stays open on a note that is deleted or moved. */
export function CheckScreen({ route }) {
  const { t } = useTranslation();
  const document = useSelector(state => selectAnyDocument(state, route.params.accessKey));
  const loaded = useSelector(selectDocumentsLoaded);
  const contents = useContents(document ?? {});
  const [scanning, setScanning] = useState(false);
  const title = t('dock.check.title');

  if (!document || !hasGoods(document)) {
    const problem = describeError({ code: document ? 'no_goods' : 'not_found' });
    return (
      <Screen title={title}>
        {loaded ? <EmptyState icon="cubes" title={problem} /> : <ListSkeleton />}
      </Screen>
    );
  }
  if (!contents.data) {
    return (
      <Screen title={title}>
        <Awaiting query={contents} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      title={title}
      actions={
        <IconButton
          icon={scanning ? 'close' : 'barcode'}
          size={22}
          label={t(scanning ? 'dock.scan.close' : 'dock.scan.open')}
          onPress={() => setScanning(!scanning)}
        />
      }
    >
      <Checklist document={document} contents={contents.data} scanning={scanning} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  camera: { paddingHorizontal: sizes.gutter, paddingTop: sizes.gap, paddingBottom: 4 },
  list: { paddingHorizontal: sizes.gutter },
  hint: { paddingVertical: sizes.gap, textAlign: 'center' },
  signal: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    bottom: 0,
    pointerEvents: 'none',
  },
});
