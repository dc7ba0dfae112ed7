import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components';
import { useOpenManualKey } from '../keyDrafts';
import { KeyListReport } from './KeyListReport';
import { Suggestion } from './Suggestion';

/** useReading's `question`. A pasted list waits here while one of its lines is put right. */
export function QuestionSheet({ question, onConfirm, onClose }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const openManualKey = useOpenManualKey();
  const { list, suggestions } = question;
  return (
    <Sheet
      title={t(list ? 'reading.list.title' : 'reading.confirm.title')}
      visible={focused}
      onClose={onClose}
    >
      {list && (
        <KeyListReport list={list} onFix={({ text }) => openManualKey({ characters: text })} />
      )}
      {suggestions?.map(each => (
        <Suggestion
          key={each.characters}
          suggestion={each}
          onConfirm={onConfirm}
          onCorrect={suggestions.length === 1 ? onClose : undefined}
        />
      ))}
    </Sheet>
  );
}
