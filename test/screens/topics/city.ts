import { cityApi } from '@aaiye/schemas/city';
import { homeApi } from '@aaiye/schemas/home';
import { meApi } from '@aaiye/schemas/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';

import { meera } from '../samples/accounts';
import { jaipur, mumbai, pune } from '../samples/cities';
import { launch } from '../support/launch';
import { page, server } from '../support/server';
import { expectShown, leaveAndReturn, tap } from '../support/steps';

const IN_PUNE = { lat: 18.5362, lng: 73.8939 };
const lastSearch = () => server.callsTo(homeApi.get).at(-1).query;

describe('the city picker', () => {
  test('opens on the first launch, without asking for location', async () => {
    await launch('/', { city: null });
    expectShown('Aaiye', 'Choose your city', 'Jaipur', 'Mumbai', 'Pune');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('picks the nearest city from any page, and saves it but not the position', async () => {
    server.on(cityApi.list, ({ query }) =>
      query.cursor ? page([pune]) : page([jaipur, mumbai], 'more'),
    );
    await launch('/', { city: null, position: IN_PUNE });
    await tap('Use my location');

    expectShown('Pune', 'Nearest first');
    expect(lastSearch()).toEqual({ cityId: pune.id, ...IN_PUNE });
    const saved = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(saved).toContain(pune.id);
    expect(saved).not.toContain(String(IN_PUNE.lat));
  });

  test('explains a refusal of location, and a city picked by hand is listed by rating', async () => {
    await launch('/', { city: null });
    await tap('Use my location');
    expectShown("We couldn't get your location");

    await tap('Jaipur');
    expectShown('Top rated in Jaipur');
    expect(lastSearch()).toEqual({ cityId: jaipur.id });
  });

  test('only a tap may ask to switch location on, never a return to the app', async () => {
    await launch('/', { city: null, position: IN_PUNE });
    await tap('Use my location');
    await leaveAndReturn();
    expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([
      [{ mayShowUserSettingsDialog: true }],
      [{ mayShowUserSettingsDialog: false }],
    ]);
  });

  test("a change of city reaches Home and the diner's account", async () => {
    await launch('/', { user: meera });
    await tap('Mumbai. Change city');
    await tap('Pune');
    expectShown('Top rated in Pune');
    expect(server.callsTo(meApi.update)).toMatchObject([{ body: { cityId: pune.id } }]);
  });
});
