import { checkJustification, EVENT_CODES, EVENT_KINDS, offeredEvents } from '@taxdocs/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { notify } from '../../components';
import { useAction } from '../../forms';
import { selectOnline } from '../../store/slices/outbox';
import { awaitOutcomes, queueEvents } from '../../sync/actions';
import { draftChanged, placeOf, selectDraft, subjectOf } from './draft';

const takes = code => document => offeredEvents(document).includes(code);

/** Neither the documents nor the choices change under someone who is reading them. */
function asOpened(documents, only) {
  const codes = (only ?? [...EVENT_KINDS.keys()]).filter(code => documents.some(takes(code)));
  const isDispute = codes.length === 1 && codes[0] === EVENT_CODES.disagreement;
  return {
    places: new Set(documents.map(placeOf)),
    subject: subjectOf(documents),
    codes,
    isDispute,
  };
}

/** The event that is being put together for the documents, and `submit`, which queues it. */
export function useDeclaration({ documents: current, only, onClose, onQueued }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const [{ places, subject, codes, isDispute }] = useState(() => asOpened(current, only));
  const draft = useSelector(state => selectDraft(state, subject));
  const isSoleAndHarmless = codes.length === 1 && !EVENT_KINDS.get(codes[0]).conclusive;
  const [code, choose] = useState(
    isSoleAndHarmless ? codes[0] : codes.find(each => each === draft?.code),
  );
  const [text, setText] = useState(draft?.text ?? '');

  const documents = current.filter(document => places.has(placeOf(document)));
  const justified = Boolean(code && EVENT_KINDS.get(code).justified);

  function type(typed) {
    setText(typed);
    dispatch(draftChanged(typed.trim() ? { subject, code, text: typed } : null));
  }

  function close() {
    if (draft) dispatch(draftChanged(null));
    onClose();
  }

  async function report(queued) {
    if (!online) notify.info(t('events.sheet.queued'));
    const [outcome] = await dispatch(awaitOutcomes(queued));
    const name = t(`events.names.${code}`);
    if (outcome.ok) notify.success(t('events.sheet.registered', { name }));
    else if (outcome.code !== 'operation_discarded') notify.error(outcome);
  }

  const submit = useAction(
    async () => {
      const queued = await dispatch(queueEvents(documents, { code, justification: text }));
      if (!queued.some(item => item.operationId)) throw queued[0];
      close();
      (onQueued ?? report)(queued);
    },
    { once: true },
  );

  return {
    ...{ documents, codes, isDispute, code, choose, justified, text, type, close, submit },
    eligible: code ? documents.filter(takes(code)).length : 0,
    check: justified ? checkJustification(text) : { ok: true },
  };
}
