import * as Location from 'expo-location';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-location');

/** With a position the person allows location when asked. With none they refuse. */
function placeAt(position) {
  let granted = false;
  Location.getForegroundPermissionsAsync.mockImplementation(async () => ({ granted }));
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    granted = Boolean(position);
    return { granted };
  });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: position?.lat, longitude: position?.lng },
  });
}

/** A phone whose state a test can read and change, and the services that it hands the app. */
export function makePhone({ position, secret, pushesDenied = false, tappedPush }) {
  placeAt(position);
  const phone = { secret, pushesDenied, receivePush: undefined };
  const services = {
    serverUrl: 'https://aaiye.test',
    MapView: null,
    Scanner({ onScan, isPaused }) {
      phone.scan = (code) => isPaused || onScan(code);
      return null;
    },
    saveFile: async (file) => void (phone.savedFile = file),
    share: async (text) => void (phone.sharedText = text),
    addToCalendar: async (event) => void (phone.calendarEvent = event),
    paymentCollector: { collect: async () => 'paid' },
    tokenStore: {
      read: async () => phone.secret,
      write: async (written) => void (phone.secret = written),
      clear: async () => void (phone.secret = null),
    },
    subscriptions: {
      offer: async () => ({ planId: 'quarterly', price: 799_00, months: 3 }),
      subscribe: async () => (phone.purchase = { proof: 'proof' }),
      cancelRenewal: async () => {},
      status: async () => phone.purchase ?? null,
    },
    push: {
      register: async () => (phone.pushesDenied ? null : 'push-token'),
      isDenied: async () => phone.pushesDenied,
      openSettings: async () => void (phone.isInSettings = true),
      onReceive(listener) {
        phone.receivePush = listener;
        return () => (phone.receivePush = undefined);
      },
      onOpen(listener) {
        phone.tapPush = listener;
        if (tappedPush) listener(tappedPush);
        return () => {};
      },
    },
  };
  return { phone, services };
}
