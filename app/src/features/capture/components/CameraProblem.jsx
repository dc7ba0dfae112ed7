import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Icon, Text } from '../../../components';
import { openCameraSettings } from '../../../platform/CameraPreview';
import { sizes } from '../../../theme';

/** Why the camera does not scan, and the ways on. A handheld scanner works all the same. */
export function CameraProblem({ problem, onRetry, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toSettings = problem === 'denied' && openCameraSettings;
  const advice = problem === 'denied' && !toSettings ? 'browserAdvice' : 'advice';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children || <Icon name="video-camera" tone="accent" size={32} />}
      <Text variant="title" role="alert" style={styles.text}>
        {t(`capture.problems.${problem}.title`)}
      </Text>
      <Text tone="muted" style={styles.text}>
        {t(`capture.problems.${problem}.${advice}`)}
      </Text>
      <View style={styles.ways}>
        <ButtonRow>
          {toSettings ? (
            <Button label={t('capture.problems.settings')} onPress={() => openCameraSettings()} />
          ) : (
            <Button label={t('common.retry')} onPress={onRetry} />
          )}
          <Button
            kind="second"
            label={t('capture.manual.name')}
            onPress={() => navigation.navigate('ManualKey')}
          />
        </ButtonRow>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: sizes.gap,
    padding: sizes.gutter,
  },
  text: { textAlign: 'center' },
  ways: { alignSelf: 'stretch', marginTop: 4 },
});
