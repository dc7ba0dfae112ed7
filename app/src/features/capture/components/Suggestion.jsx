import { checkKey, groupKey } from '@taxdocs/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Text } from '../../../components';
import { titleOf } from '../describeKey';
import { useOpenManualKey } from '../keyDrafts';
import { Cautions } from './Cautions';
import { KeyCrop } from './KeyCrop';

/** A key that was read without certainty. Nothing is saved until the user says that it matches. */
export function Suggestion({ suggestion, busy, onConfirm, onCorrect }) {
  const { t } = useTranslation();
  const openManualKey = useOpenManualKey();
  const { characters, confirmable, crop } = suggestion;
  const why = (!confirmable && 'nearMiss') || (crop ? 'digits' : 'halves');

  function correct() {
    onCorrect?.();
    openManualKey(suggestion);
  }

  return (
    <View style={styles.suggestion}>
      <Text tone="muted">{t(`reading.confirm.${why}`)}</Text>
      {crop ? <KeyCrop uri={crop} /> : null}
      <Text variant="key" selectable>
        {groupKey(characters)}
      </Text>
      {confirmable && <Text variant="strong">{titleOf(characters)}</Text>}
      <Cautions cautions={checkKey(characters).cautions} />
      <ButtonRow>
        <Button
          kind="second"
          icon="keyboard-o"
          label={t(confirmable ? 'reading.confirm.correct' : 'capture.manual.name')}
          onPress={correct}
        />
        {confirmable && (
          <Button
            label={t('reading.confirm.yes')}
            busy={busy}
            onPress={() => onConfirm(suggestion)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ suggestion: { gap: 10 } });
