import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { composeKey, groupKey } from '@taxdocs/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { Platform, TextInput } from 'react-native';
import { Provider } from 'react-redux';
import { i18n } from '../../i18n';
import { listeners } from '../../store/listeners';
import { documentsReducer } from '../../store/slices/documents';
import { outboxReducer } from '../../store/slices/outbox';
import { reducers, screens } from './index';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: {} }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const [first, second] = [1, 2].map(number => composeKey({ number }));
const SESSION = {
  phase: 'signedIn',
  user: { id: 'u' },
  server: { databaseId: 'd' },
  companyId: 'c',
  companies: [{ id: 'c', name: 'Comércio Demo Ltda', cnpj: '45723174000110' }],
};

/** Starts the app anew on one screen: only the device's storage carries over. */
async function launch(name, { granted = true } = {}) {
  Camera.requestCameraPermissionsAsync = async () => ({ granted });
  const session = (state = {}, action) => action.session ?? state;
  const store = configureStore({
    reducer: { session, documents: documentsReducer, outbox: outboxReducer, ...reducers },
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware),
  });
  store.dispatch({ type: 'signedIn', session: SESSION });
  render(
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator initialRouteName={name}>
          {screens.map(each => (
            <Stack.Screen key={each.name} name={each.name} component={each.component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await act(async () => {});
}

const camera = () => screen.UNSAFE_getByType('CameraView').props;
const show = data =>
  act(async () => camera().onBarcodeScanned({ type: 'code128', data, cornerPoints: [] }));

beforeEach(async () => {
  jest.clearAllMocks();
  await Promise.all([AsyncStorage.clear(), i18n.changeLanguage('en')]);
});

test('batch scan knocks once a sheet, and its tray survives a killed app', async () => {
  await launch('BatchScan');
  for (const text of ['123456', first, first, first, second, first]) await show(text);
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(notificationAsync).not.toHaveBeenCalled();

  screen.unmount();
  await launch('BatchScan');
  await screen.findByText('Save all (2)');
  const handheld = screen.getByTestId('handheld-scanner', { includeHiddenElements: true });
  await act(async () => handheld.props.onSubmitEditing({ nativeEvent: { text: second } }));
  expect(notificationAsync.mock.calls).toEqual([['warning']]);
});

test('a read that cannot be written is told as a failure, and stays in view', async () => {
  await launch('BatchScan');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  // A key of its own: a read that was never written stays in memory for the tests after this.
  await show(composeKey({ number: 3 }));
  screen.getByText(/out of space/);
  screen.getByText('Save all (1)');
  expect(impactAsync).not.toHaveBeenCalled();
});

test('a second sheet waits for Scan next, and is then read at once', async () => {
  await launch('Scanner');
  await show(first);
  await show(second);
  screen.getByText(groupKey(first));
  fireEvent.press(screen.getByText('Scan next'));
  await show(first);
  await show(second);
  screen.getByText(groupKey(second));
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

test('the torch works, and the zoom is remembered', async () => {
  await launch('Scanner');
  act(() => camera().onCameraReady());
  fireEvent.press(screen.getByLabelText('Torch'));
  expect(camera().zoom > 0).toBe(Platform.OS === 'ios');
  await act(async () => fireEvent.press(screen.getByLabelText('3×')));
  const { zoom } = camera();
  expect(camera().enableTorch).toBe(true);
  screen.unmount();
  await launch('Scanner');
  expect(camera()).toMatchObject({ zoom, enableTorch: false });
  expect(zoom).toBeGreaterThan(0.2);
});

test('ABC gives the field its new keyboard, and then focuses it anew', async () => {
  await launch('ManualKey');
  const { blur, focus } = TextInput.prototype;
  const steps = [];
  for (const [name, method] of Object.entries({ blur, focus }))
    method.mockImplementationOnce(function note() {
      steps.push([name, this.props.inputMode]);
    });
  fireEvent.press(screen.getByRole('button', { name: 'ABC' }));
  expect(steps).toEqual([
    ['blur', 'text'],
    ['focus', 'text'],
  ]);
});

test('a denied permission leads to Settings', async () => {
  await launch('Scanner', { granted: false });
  fireEvent.press(screen.getByText('Settings'));
  expect(openSettings).toHaveBeenCalled();
});
