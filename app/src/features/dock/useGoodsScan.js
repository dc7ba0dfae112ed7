import { checkedItems, checkOf, itemsForCode, readScan } from '@taxdocs/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { describeError } from '../../i18n/describeError';
import { selectAnyDocument } from '../../store/slices/documents';
import { changeCheck } from '../../sync/dockActions';
import { useSignal } from '../capture';
import { amountOf } from './words';

/** `onText` ticks the first open item that a product's code names, and calls `onFound` with its number. */
export function useGoodsScan(accessKey, items, onFound) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const [signal, give] = useSignal();
  // A scanner can send the next code before the last tick is on disk.
  const last = useRef(Promise.resolve());

  function refuse(code) {
    if (readScan(code).ok)
      return give('bad', t('dock.scan.key'), { detail: t('dock.scan.keyDetail') });
    const detail = items.some(item => item.gtin || item.taxedGtin)
      ? t('dock.scan.unknownDetail', { code: code.trim().slice(0, 40) })
      : t('dock.scan.noGtins');
    give('bad', t('dock.scan.unknown'), { detail });
  }

  async function take(code) {
    const numbers = itemsForCode(items, code);
    if (!numbers.length) return refuse(code);
    const checked = checkedItems(checkOf(selectAnyDocument(store.getState(), accessKey)));
    const open = numbers.find(number => !checked.has(number));
    const item = items[(open ?? numbers[0]) - 1];
    const detail = item.description;
    onFound(item.position);
    if (!open) return give('waiting', t('dock.scan.repeated'), { detail });
    await dispatch(changeCheck(accessKey, { right: [open] }));
    give('good', t('dock.scan.ticked', { quantity: amountOf(item.quantity, item) }), { detail });
  }

  function onText(code) {
    last.current = last.current
      .then(() => take(code))
      .catch(error => give('bad', describeError(error)));
  }

  return { signal, onText };
}
