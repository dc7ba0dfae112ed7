import { CHECK_LIMITS, formatQuantity, readQuantity, REMARK_KINDS } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Button,
  ButtonRow,
  Card,
  Field,
  Notice,
  notify,
  Pills,
  Sheet,
  Text,
} from '../../../components';
import { Failure, useAction } from '../../../forms';
import { describeError } from '../../../i18n/describeError';
import { newId } from '../../../platform/ids';
import { changeCheck } from '../../../sync/dockActions';
import { saveRemark } from '../ownPhotos';
import { amountOf, findingOf, joined, whenOf } from '../words';
import { PhotoPicker, Photos } from './Photos';

/** `photos` are `{ id }`, with their `uri` and `file` until they are saved. */
const BLANK = { id: null, kind: null, typed: '', note: '', photos: [] };

// No separator of thousands, which would have to be asked about.
const draftOf = ({ id, kind, quantity, note, photos }) => ({
  id,
  kind,
  typed: formatQuantity(quantity).replaceAll('.', ''),
  note,
  photos: photos.map(photoId => ({ id: photoId })),
});

function readDraft({ kind, typed }, item) {
  const read = readQuantity(typed);
  return read.ok && kind !== 'over' && read.quantity > item.quantity
    ? { ok: false, code: 'quantity_above_note', most: amountOf(item.quantity, item) }
    : read;
}

function SavedRemark({ document, remark, onEdit, onRemove }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <Text variant="strong" tone="waiting">
          {findingOf(t, remark)}
        </Text>
        {remark.note ? <Text selectable>{remark.note}</Text> : null}
        <Text variant="caption">{joined(whenOf(t, remark.at), remark.by)}</Text>
      </View>
      <Photos document={document} photos={draftOf(remark).photos} />
      <View style={styles.links}>
        <Button kind="link" label={t('dock.remark.edit')} onPress={onEdit} />
        <Button kind="link" label={t('dock.remark.remove')} onPress={onRemove} />
      </View>
    </Card>
  );
}

/** An item's remarks, and the form for one more. */
export function RemarkSheet({ document, item, remarks, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(BLANK);
  // One of: checked (a save was blocked), leaving (asked to close over typed work).
  const [stage, setStage] = useState(null);
  const edit = fields => setDraft(current => ({ ...current, ...fields }));
  const { run, busy, failure } = useAction(async action => {
    await dispatch(action);
    onClose();
  });
  const read = readDraft(draft, item);

  function save() {
    if (!read.ok) return setStage('checked');
    const remark = {
      id: draft.id ?? newId(),
      item: item.position,
      kind: draft.kind,
      quantity: read.quantity,
      note: draft.note.trim(),
      photos: draft.photos.map(photo => photo.id),
    };
    const taken = draft.photos.filter(photo => photo.file);
    run(saveRemark(document, remark, taken));
  }

  async function remove(remark) {
    if (!(await run(changeCheck(document, { withdrawn: [remark.id] })))) return;
    const undo = () => dispatch(saveRemark(document, remark, [])).catch(notify.error);
    notify.info(t('dock.remark.removed'), { label: t('common.undo'), onPress: undo });
  }

  const hasWork = draft.typed || draft.note || draft.photos.length > 0;
  const footer =
    stage === 'leaving' ? (
      <>
        <Notice tone="waiting" icon="question-circle">
          {t('dock.remark.leaving')}
        </Notice>
        <ButtonRow>
          <Button kind="second" label={t('dock.remark.stay')} onPress={() => setStage(null)} />
          <Button kind="danger" label={t('dock.remark.leave')} onPress={onClose} />
        </ButtonRow>
      </>
    ) : draft.kind ? (
      <Button label={t('common.save')} busy={busy} onPress={save} />
    ) : (
      !remarks.length && (
        <Button
          icon="check"
          label={t('dock.remark.right')}
          busy={busy}
          onPress={() => run(changeCheck(document, { right: [item.position] }))}
        />
      )
    );

  return (
    <Sheet
      visible
      title={t('dock.remark.title', { number: item.position })}
      footer={footer}
      onClose={hasWork ? () => setStage('leaving') : onClose}
    >
      <View>
        <Text variant="strong">{item.description}</Text>
        <Text variant="caption">
          {joined(t('dock.remark.onNote', { quantity: amountOf(item.quantity, item) }), item.code)}
        </Text>
      </View>
      {!draft.kind &&
        remarks.map(remark => (
          <SavedRemark
            key={remark.id}
            document={document}
            remark={remark}
            onEdit={() => setDraft(draftOf(remark))}
            onRemove={() => remove(remark)}
          />
        ))}
      <Pills
        label={t('dock.remark.kind')}
        options={REMARK_KINDS.map(value => ({ value, label: t(`dock.remark.kinds.${value}`) }))}
        value={draft.kind}
        onChange={kind => edit({ kind })}
      />
      {draft.kind && (
        <>
          <Field
            label={t(`dock.remark.quantity.${draft.kind}`)}
            inputMode="decimal"
            maxLength={20}
            value={draft.typed}
            hint={read.ok && amountOf(read.quantity, item)}
            error={stage === 'checked' && !read.ok && describeError(read)}
            onChangeText={typed => edit({ typed })}
          />
          <Field
            multiline
            label={t('dock.remark.note')}
            maxLength={CHECK_LIMITS.note}
            value={draft.note}
            onChangeText={note => edit({ note })}
          />
          <Photos
            document={document}
            photos={draft.photos}
            onRemove={id => edit({ photos: draft.photos.filter(photo => photo.id !== id) })}
          />
          {draft.photos.length < CHECK_LIMITS.photos && (
            <PhotoPicker
              onPick={photo => setDraft(now => ({ ...now, photos: [...now.photos, photo] }))}
            />
          )}
        </>
      )}
      <Failure error={failure} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, marginBottom: -8 },
});
