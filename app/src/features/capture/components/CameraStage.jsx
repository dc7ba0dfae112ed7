import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, MenuRow, ProgressBar, Text, TextScaleLimit } from '../../../components';
import { CameraPreview } from '../../../platform/CameraPreview';
import { HandheldScanner } from '../../../platform/HandheldScanner';
import { FixedPalette, sizes, useTheme } from '../../../theme';
import { useCamera } from '../useCamera';
import { useReading } from '../useReading';
import { CameraBar, CameraButton, ZoomChoice } from './CameraControls';
import { CameraProblem } from './CameraProblem';
import { QuestionSheet } from './QuestionSheet';
import { SignalNotice } from './SignalNotice';

/** What the banner, the bar, a whole guide, the hint and the controls take on the smallest phone. */
const CAMERA_ROOM = 420;

/** The words over the camera cannot scroll, and must leave room for the guide. */
const MOST_TEXT_SCALE = 1.3;

/** The panel lies over the foot of the camera, or beside it when the window is wider than tall. */
export function usePanelPlace() {
  const { width, height } = useWindowDimensions();
  const beside = width > height && width >= 560;
  const under = Math.max(200, Math.min(340, height * 0.44, height - CAMERA_ROOM));
  return { beside, size: beside ? Math.min(400, width * 0.45) : under };
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Stage({ title, hint, signal, ways, hasPanel, heldKey, reading }) {
  const colors = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { beside, size } = usePanelPlace();
  const camera = useCamera();
  const { onCode, onText, readPhoto, stalled, progress } = reading;
  const preview = useRef(null);

  const edge = { good: colors.good, waiting: colors.waiting, bad: colors.bad }[signal?.tone];
  const message = signal && <SignalNotice {...signal} />;
  const offersPhoto = camera.ready && stalled && progress === null && !heldKey;
  // The guide keeps its place when a panel comes up over the foot.
  const foot = beside || (camera.problem && !hasPanel) ? insets.bottom : size;
  return (
    <View style={[styles.stage, { backgroundColor: colors.page }]}>
      {/* The picture ends at the panel, so that its centre, where the camera focuses, is in the guide. */}
      <View style={[StyleSheet.absoluteFill, !beside && { bottom: size - sizes.sheetRadius }]}>
        <CameraPreview
          key={camera.attempt}
          ref={preview}
          active={camera.active}
          torch={camera.torch}
          zoom={camera.zoom}
          onCode={onCode}
          onStatus={camera.setStatus}
        />
      </View>
      {camera.active && (
        <>
          <KeepAwake />
          <HandheldScanner onText={onText} />
          {/* Under the sandbox's banner there is no inset, and the status bar is the banner's. */}
          {insets.top > 0 && <StatusBar style="light" />}
        </>
      )}
      <CameraBar
        title={title}
        torch={camera.torch}
        onTorch={camera.hasTorch && camera.toggleTorch}
        style={{ paddingTop: insets.top + 8, paddingLeft: insets.left + sizes.gutter }}
      />
      {camera.problem ? (
        <View style={[styles.fill, { paddingBottom: foot, backgroundColor: colors.page }]}>
          <CameraProblem problem={camera.problem} onRetry={camera.retry}>
            {message}
          </CameraProblem>
        </View>
      ) : (
        <View
          style={[styles.fill, styles.aim, { paddingBottom: foot + 4, marginLeft: insets.left }]}
        >
          <View
            testID="guide"
            style={[
              styles.guide,
              edge && styles.lit,
              { borderColor: edge ?? colors.guide, boxShadow: `0 0 0 2000px ${colors.scrim}` },
            ]}
          />
          <View style={styles.words}>
            {progress !== null && (
              <View style={styles.progress}>
                <ProgressBar value={progress} label={t('capture.camera.readingPhoto')} />
              </View>
            )}
            {message || (
              <Text style={[styles.hint, { backgroundColor: colors.backdrop }]}>
                {(progress !== null && t('capture.camera.readingPhoto')) ||
                  (offersPhoto && t('capture.camera.advice')) ||
                  hint}
              </Text>
            )}
          </View>
          <View style={styles.controls}>
            {camera.hasZoom && <ZoomChoice zoom={camera.zoom} onChange={camera.chooseZoom} />}
            {offersPhoto && (
              <CameraButton
                icon="camera"
                label={t('reading.readDigits')}
                onPress={() => readPhoto(preview.current.takePhoto)}
              />
            )}
            {beside &&
              ways?.map(({ icon, title: label, onPress }) => (
                <CameraButton key={icon} icon={icon} label={label} onPress={onPress} />
              ))}
          </View>
        </View>
      )}
      {!beside && ways && !camera.problem && (
        <View style={[styles.ways, { height: size, backgroundColor: colors.page }]}>
          <Column>
            {ways.map(way => (
              <MenuRow key={way.icon} {...way} />
            ))}
          </Column>
        </View>
      )}
    </View>
  );
}

/** The camera with its guide and controls, `ways` to other screens, and a `panel` for the reads. */
export function CameraStage({ panel, onCapture, give, ...stage }) {
  const reading = useReading({ onCapture, give, heldKey: stage.heldKey });
  const colors = useTheme();
  const { beside, size } = usePanelPlace();
  const { top, right } = useSafeAreaInsets();
  const side = {
    width: size + right,
    paddingTop: top,
    paddingRight: right,
    backgroundColor: colors.page,
  };
  return (
    <View style={[styles.fill, beside && styles.row]}>
      <FixedPalette value="navy">
        <TextScaleLimit value={MOST_TEXT_SCALE}>
          <Stage hasPanel={Boolean(panel)} reading={reading} {...stage} />
        </TextScaleLimit>
      </FixedPalette>
      {panel && <View style={beside ? side : styles.foot}>{panel}</View>}
      {reading.question && (
        <QuestionSheet
          question={reading.question}
          onConfirm={reading.confirm}
          onClose={reading.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden' },
  foot: {
    position: 'absolute',
    top: '12%',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  aim: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingTop: sizes.gap,
  },
  guide: {
    width: '100%',
    maxWidth: 640,
    aspectRatio: 2,
    flexShrink: 1,
    minHeight: 90,
    borderWidth: 3,
    borderRadius: 20,
  },
  lit: { borderWidth: 7 },
  words: { minHeight: 64, maxWidth: 460, alignSelf: 'center', justifyContent: 'center', gap: 6 },
  hint: {
    textAlign: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: sizes.radius,
  },
  progress: { minWidth: 200 },
  controls: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
  ways: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 6,
    borderTopLeftRadius: sizes.sheetRadius,
    borderTopRightRadius: sizes.sheetRadius,
  },
});
