import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';

const FIRST = 10;
const MORE = 50;

/** The first few of `items`, each drawn by the child function, and a button for more. */
export function FirstFew({ items, children }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST);
  const more = Math.min(MORE, items.length - count);
  return (
    <>
      {items.slice(0, count).map(children)}
      {more > 0 && (
        <Button
          kind="link"
          label={t('reading.more', { count: more })}
          onPress={() => setCount(count + more)}
        />
      )}
    </>
  );
}
