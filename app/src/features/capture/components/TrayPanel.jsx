import { checkKey } from '@taxdocs/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';
import { Button, Chip, IconButton, Text } from '../../../components';
import { sizes, useTheme } from '../../../theme';
import { titleOf } from '../describeKey';
import { selectMissingCount, selectProblemCount, selectTray } from '../tray';
import { useRemoveReads } from '../useRemoveReads';
import { useVerdict } from '../useVerdict';
import { usePanelPlace } from './CameraStage';
import { KeyRow } from './KeyRow';

const TrayRow = memo(function TrayRow({ read }) {
  const { t } = useTranslation();
  const remove = useRemoveReads();
  const verdictOn = useVerdict();
  const chip = useSelector(state => verdictOn(state, read.id).chip, shallowEqual);
  const isOdd = checkKey(read.id).cautions.length > 0;
  return (
    <KeyRow
      capture={read.capture}
      markHeld={false}
      chip={chip}
      warning={isOdd && t('capture.cautions.short')}
    >
      <IconButton
        icon="close"
        size={15}
        label={t('capture.tray.remove', { title: titleOf(read.id) })}
        onPress={() => remove([read])}
      />
    </KeyRow>
  );
});

const renderRead = ({ item }) => <TrayRow read={item} />;

/** The reads so far, newest first, under a count that can be seen at arm's length. */
export function TrayPanel({ saving, onSave }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { beside, size } = usePanelPlace();
  const reads = useSelector(selectTray);
  const problems = useSelector(selectProblemCount);
  const missing = useSelector(selectMissingCount);
  const remove = useRemoveReads();
  const [expanded, setExpanded] = useState(false);

  const shape = beside ? styles.beside : [styles.sheet, { height: expanded ? '100%' : size }];
  return (
    <View
      style={[
        shape,
        { backgroundColor: colors.page, borderColor: colors.hairline, paddingBottom: bottom },
      ]}
    >
      <View style={styles.head}>
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          <Text style={styles.count}>{reads.length}</Text>{' '}
          {t('verdict.scanned', { count: reads.length })}
        </Text>
        {reads.length > 0 && (
          <IconButton
            filled
            icon="trash-o"
            label={t('capture.tray.empty')}
            onPress={() => remove(reads)}
          />
        )}
        {!beside && (
          <IconButton
            filled
            icon={expanded ? 'chevron-down' : 'chevron-up'}
            size={15}
            label={t(expanded ? 'capture.tray.collapse' : 'capture.tray.expand')}
            onPress={() => setExpanded(!expanded)}
          />
        )}
      </View>
      {problems + missing > 0 && (
        <View style={styles.alerts}>
          {problems > 0 && <Chip tone="bad" label={t('verdict.problems', { count: problems })} />}
          {missing > 0 && <Chip tone="waiting" label={t('verdict.missing', { count: missing })} />}
        </View>
      )}
      <FlatList
        data={reads}
        renderItem={renderRead}
        windowSize={5}
        // Under large text the hint scrolls, with no row in it for the keyboard to reach.
        tabIndex={reads.length ? undefined : 0}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.rows}
        ListEmptyComponent={<Text tone="muted">{t('capture.tray.nothing')}</Text>}
      />
      <Button
        label={t('capture.tray.saveAll', { count: reads.length })}
        busy={saving}
        disabled={!reads.length}
        style={styles.save}
        onPress={onSave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1 },
  sheet: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: sizes.sheetRadius,
    borderTopRightRadius: sizes.sheetRadius,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 10,
  },
  title: { flex: 1, lineHeight: 48 },
  count: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  alerts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: -6,
    paddingHorizontal: sizes.gutter,
    paddingBottom: 8,
  },
  rows: { gap: 8, paddingHorizontal: sizes.gutter },
  save: { marginHorizontal: sizes.gutter, marginTop: 10, marginBottom: 14 },
});
