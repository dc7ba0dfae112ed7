import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Card, EmptyState } from '../../../components';
import { prepareDecoder } from '../../../platform/decoder';
import { useDroppedFiles } from '../../../platform/pickers';
import { sizes, useTheme } from '../../../theme';
import { useBackgroundImports } from '../useBackgroundImports';
import { useImportFiles } from '../usePickFile';

/** Wraps the signed-in app: it takes dropped files, and gets the scanner ready. */
export function FileDropZone({ children }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const hovering = useDroppedFiles(useImportFiles());
  useBackgroundImports();

  useEffect(() => {
    // The scanner tries again, and explains a failure.
    prepareDecoder().catch(() => {});
  }, []);

  return (
    <>
      {children}
      {hovering && (
        <Modal transparent aria-label={t('capture.file.drop')}>
          <View style={[styles.cover, { backgroundColor: colors.backdrop }]}>
            <Card style={[styles.target, { borderColor: colors.accent }]}>
              <EmptyState
                icon="download"
                title={t('capture.file.drop')}
                hint={t('capture.file.kinds')}
              />
            </Card>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: sizes.gutter },
  target: { borderWidth: 2, borderStyle: 'dashed' },
});
