import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import * as storage from '../../platform/storage';

const ZOOM_SETTING = 'scanner/zoom';

/**
 * At 20 cm, where every phone can focus, 2× about fills the guide with a DANFE's barcode. On Android
 * it is a share of the camera's range, and a long range makes it far more.
 */
const FIRST_ZOOM = Platform.OS === 'android' ? 1 : 2;

/** The camera's controls, and whether it should be running at all. */
export function useCamera() {
  const focused = useIsFocused();
  const [hidden, setHidden] = useState(AppState.currentState === 'background');
  const [status, setStatus] = useState({});
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(FIRST_ZOOM);

  useEffect(() => {
    storage.read(ZOOM_SETTING).then(kept => kept && setZoom(kept));
    const listener = AppState.addEventListener('change', state =>
      setHidden(state === 'background'),
    );
    return () => listener.remove();
  }, []);

  return {
    ...status,
    active: focused && !hidden,
    attempt,
    // iOS drops a torch that is asked for before the camera runs.
    torch: torch && Boolean(status.ready),
    zoom,
    setStatus,
    retry: () => setAttempt(attempt + 1),
    toggleTorch: () => setTorch(!torch),
    chooseZoom(value) {
      setZoom(value);
      // At worst the next scan starts at the usual zoom.
      storage.write({ [ZOOM_SETTING]: value }).catch(() => {});
    },
  };
}
