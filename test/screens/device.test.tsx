import './support/native-views';
import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { deviceServices } from '@/services/device';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `token of ${projectId}` }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({ CameraView: 'Camera', useCameraPermissions: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker' }));

/** The services of a build made with these settings and no others. */
function builtWith({ serverUrl = 'https://aaiye.test/', pushProjectId = '', mapsKey = '' } = {}) {
  Object.assign(process.env, {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_PUBLIC_PUSH_PROJECT_ID: pushProjectId,
    EXPO_PUBLIC_ANDROID_MAPS_KEY: mapsKey,
  });
  return deviceServices();
}

beforeEach(async () => {
  jest.clearAllMocks();
  mockKeychain.clear();
  await AsyncStorage.clear();
});

test("a build needs the server's address", () => {
  expect(builtWith().serverUrl).toBe('https://aaiye.test');
  expect(() => builtWith({ serverUrl: '' })).toThrow('Set EXPO_PUBLIC_SERVER_URL');
});

test('a release refuses a plain address, which a development build may use', () => {
  const serverUrl = 'http://aaiye.test';
  expect(builtWith({ serverUrl }).serverUrl).toBe(serverUrl);
  const release = jest.replaceProperty(global, '__DEV__', false);
  expect(() => builtWith({ serverUrl })).toThrow('A release needs an https:// address');
  expect(builtWith().serverUrl).toBe('https://aaiye.test');
  release.restore();
});

describe('the token store', () => {
  test('keeps its secret in the keychain alone, until it is cleared', async () => {
    const { tokenStore } = builtWith();
    await tokenStore.write('a secret');
    expect(await tokenStore.read()).toBe('a secret');
    expect(String(AsyncStorage.setItem.mock.calls)).not.toContain('a secret');

    await tokenStore.clear();
    expect(await tokenStore.read()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  test('starts signed out after a reinstall, and wipes what the keychain kept', async () => {
    const { tokenStore } = builtWith();
    await tokenStore.write('a secret');
    await AsyncStorage.clear();
    expect(await tokenStore.read()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });
});

describe('pushes', () => {
  const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
  // Android reports the same before its first question as after a first refusal.
  const UNASKED = {
    status: Platform.select({ ios: 'undetermined', android: 'denied' }),
    granted: false,
    canAskAgain: true,
  };
  const REFUSED = { status: 'denied', granted: false, canAskAgain: Platform.OS === 'android' };
  const pushService = () => builtWith({ pushProjectId: 'aaiye' }).push;
  beforeEach(() => void Notifications.getPermissionsAsync.mockResolvedValue(UNASKED));

  test('make the Android channel before asking for permission', async () => {
    const steps = [];
    Notifications.setNotificationChannelAsync.mockImplementation(async (id, { name }) => {
      await Promise.resolve();
      steps.push(`${id}: ${name}`);
    });
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      steps.push('ask');
      return GRANTED;
    });
    expect(await pushService().register()).toBe('token of aaiye');
    expect(steps).toEqual(
      Platform.select({ ios: ['ask'], android: ['default: Bookings and payments', 'ask'] }),
    );
  });

  test('ask nothing once they are allowed', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    expect(await pushService().register()).toBe('token of aaiye');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('get no token, and ask nothing, without a project id', async () => {
    expect(await builtWith().push.register()).toBeNull();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('count as denied after a refusal, and not before the question', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(UNASKED);
    expect(await pushService().isDenied()).toBe(false);

    Notifications.requestPermissionsAsync.mockResolvedValue(REFUSED);
    expect(await pushService().register()).toBeNull();
    Notifications.getPermissionsAsync.mockResolvedValue(REFUSED);
    expect(await pushService().isDenied()).toBe(true);

    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    expect(await pushService().isDenied()).toBe(false);
  });

  test('count as denied when switched off in settings before any question', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...REFUSED, canAskAgain: false });
    expect(await pushService().isDenied()).toBe(true);
  });

  test('open the screen of the one that launched the app, and of each tapped later', () => {
    const tapOn = (data) => ({ notification: { request: { content: { data } } } });
    Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ path: '/bookings' }));
    const opened = [];
    pushService().onOpen((path) => opened.push(path));
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

    const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    onTap(tapOn({}));
    onTap(tapOn({ path: '/partner' }));
    expect(opened).toEqual(['/bookings', '/partner']);
  });
});

describe('the calendar', () => {
  const [start, end] = [new Date('2027-03-12T14:30Z'), new Date('2027-03-12T16:30Z')];
  const words = { title: 'Table for 2 at Kokum House', location: 'Bandra West', notes: '' };

  test.each([
    ['16.7', Platform.select({ ios: 1, android: 0 })],
    ['17.0', 0],
  ])('opens its own form on version %s, after %i questions', async (version, questions) => {
    const system = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await builtWith().addToCalendar({ ...words, start, end });
    system.mockRestore();
    expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(questions);
    expect(Calendar.createEventInCalendarAsync.mock.calls).toEqual([
      [{ ...words, startDate: start, endDate: end }],
    ]);
  });
});

describe('the map', () => {
  test('is left out on Android when there is no key', () => {
    expect(builtWith().MapView === null).toBe(Platform.OS === 'android');
  });

  test('frames its pins, and says which was tapped', () => {
    const { MapView } = builtWith({ mapsKey: 'a key' });
    const onSelect = jest.fn();
    const pins = [
      { id: 'south', name: 'Kokum House', lat: 18, lng: 72 },
      { id: 'north', name: 'Nukkad Tapri', lat: 20, lng: 74 },
    ];
    render(<MapView pins={pins} onSelect={onSelect} />);
    expect(screen.root.props.initialRegion).toMatchObject({ latitude: 19, longitude: 73 });
    fireEvent.press(screen.getByLabelText('Nukkad Tapri'));
    expect(onSelect.mock.calls).toEqual([['north']]);
  });
});

describe('the scanner', () => {
  async function openScanner(permission) {
    const { Scanner } = builtWith();
    const [ask, readAgain, onScan] = [jest.fn(), jest.fn(), jest.fn()];
    useCameraPermissions.mockReturnValue([permission, ask, readAgain]);
    render(<Scanner isPaused={false} onScan={onScan} />);
    // Icons draw again once their font has loaded.
    await act(() => jest.advanceTimersByTimeAsync(0));
    const pause = (isPaused) => screen.rerender(<Scanner isPaused={isPaused} onScan={onScan} />);
    return { ask, readAgain, pause, scanned: () => onScan.mock.calls.flat() };
  }

  function holdUp(codes, seconds) {
    for (let second = 0; second < seconds; second++) {
      for (const data of codes)
        fireEvent(screen.getByLabelText(/^Camera/), 'barcodeScanned', { data });
      jest.advanceTimersByTime(1000);
    }
  }

  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  test('reads each code once while it stays in view, and again once it has been away', async () => {
    const { scanned } = await openScanner({ granted: true });
    holdUp(['mine'], 10);
    holdUp(['mine', 'yours'], 10);
    expect(scanned()).toEqual(['mine', 'yours']);
    holdUp([], 4);
    holdUp(['mine'], 1);
    expect(scanned()).toEqual(['mine', 'yours', 'mine']);
  });

  test('reads a code that arrived during a pause when the pause ends', async () => {
    const { scanned, pause } = await openScanner({ granted: true });
    holdUp(['mine'], 1);
    pause(true);
    holdUp(['mine', 'yours'], 10);
    expect(scanned()).toEqual(['mine']);
    pause(false);
    holdUp(['mine', 'yours'], 1);
    expect(scanned()).toEqual(['mine', 'yours']);
  });

  test('asks again after a refusal, while the phone lets it', async () => {
    const { ask } = await openScanner({ granted: false, canAskAgain: true });
    fireEvent.press(screen.getByRole('button', { name: 'Allow the camera' }));
    expect(ask).toHaveBeenCalled();
  });

  test('otherwise leads to settings, and looks again on the way back', async () => {
    const { readAgain } = await openScanner({ granted: false, canAskAgain: false });
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();
    const [, onChange] = AppState.addEventListener.mock.lastCall;
    onChange('active');
    expect(readAgain).toHaveBeenCalled();
  });
});
