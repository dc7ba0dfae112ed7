import { groupKey } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Button, ButtonRow, Card, ConfirmSheet, Notice, notify, Text } from '../../../components';
import { Failure, useAction } from '../../../forms';
import { discardStranded, saveStranded, strandedCaptures } from '../stranded';

const LISTED = 8;

const selectLines = state => {
  const { keys, files } = strandedCaptures(state);
  return [...keys.map(groupKey), ...files.map(file => file.name)];
};

/** Captures that cannot be sent, because the user no longer belongs to their company. */
export function StrandedWork({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lines = useSelector(selectLines, shallowEqual);
  const [asking, setAsking] = useState(false);
  const save = useAction(() => dispatch(saveStranded(t)), { onFailure: notify.error });
  const discard = useAction(() => dispatch(discardStranded()).then(() => setAsking(false)));
  if (!lines.length) return null;

  return (
    <Card role="group" aria-label={t('outbox.stranded.title')} style={style}>
      <Text variant="strong">{t('outbox.stranded.title')}</Text>
      <Notice tone="bad">{t('outbox.stranded.message', { count: lines.length })}</Notice>
      {lines.slice(0, LISTED).map((line, index) => (
        <Text key={index} variant="caption" selectable>
          {line}
        </Text>
      ))}
      {lines.length > LISTED && (
        <Text variant="caption">{t('outbox.more', { count: lines.length - LISTED })}</Text>
      )}
      <ButtonRow>
        <Button label={t('outbox.stranded.save')} busy={save.busy} onPress={save.run} />
        <Button kind="second" label={t('outbox.discard')} onPress={() => setAsking(true)} />
      </ButtonRow>
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('outbox.stranded.discardTitle')}
        message={t('outbox.stranded.discardHint')}
        confirm={{
          kind: 'danger',
          label: t('outbox.discard'),
          busy: discard.busy,
          onPress: discard.run,
        }}
      >
        <Failure error={discard.failure} />
      </ConfirmSheet>
    </Card>
  );
}
