import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon } from '../../../components';
import { KeyRow } from './KeyRow';

/** The documents of one file, all ticked at first. */
export function DocumentChoice({ found, onChoose }) {
  const { t } = useTranslation();
  const [unwanted, setUnwanted] = useState({});
  const chosen = found.filter(({ accessKey }) => !unwanted[accessKey]);
  return (
    <>
      {found.map(capture => {
        const checked = !unwanted[capture.accessKey];
        return (
          <KeyRow
            key={capture.accessKey}
            capture={capture}
            role="checkbox"
            aria-checked={checked}
            onPress={() => setUnwanted({ ...unwanted, [capture.accessKey]: checked })}
          >
            <Icon
              name={checked ? 'check-square' : 'square-o'}
              tone={checked ? 'accent' : 'muted'}
              size={22}
              style={{ width: 26 }}
            />
          </KeyRow>
        );
      })}
      <Button
        label={t('capture.file.importChosen', { count: chosen.length })}
        disabled={!chosen.length}
        onPress={() => onChoose(chosen)}
      />
    </>
  );
}
