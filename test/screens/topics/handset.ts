import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  Linking,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';

import { meera } from '../samples/accounts';
import { kokum } from '../samples/restaurants';
import { launch } from '../support/launch';
import { expectGone, expectShown, requestCode, settle, tap } from '../support/steps';

const BOOKING_FORM = `/restaurant/${kokum.id}/book`;

describe('on a handset', () => {
  const spies = [];
  function spyOn(object, name) {
    spies.push(jest.spyOn(object, name));
    return spies.at(-1);
  }
  afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

  test('a link to the membership asks for a city on the first launch', async () => {
    await launch('/membership', { city: null });
    expectShown('Choose your city');
    await tap('Mumbai');
    expect(screen).toHavePathname('/membership');
    expectShown(/partner restaurants/);
  });

  test('a tapped push or a link closes the sheet that would cover its screen', async () => {
    const phone = await launch('/profile', { user: meera });
    await tap('Sign out');
    expectShown('Sign out?');
    const [, onLink] = Linking.addEventListener.mock.lastCall;
    act(() => onLink({ url: 'aaiye://profile' }));
    expectGone('Sign out?');

    await tap('Sign out');
    act(() => phone.tapPush('/wallet'));
    await settle();
    expect(screen).toHavePathname('/wallet');
    await tap('Back');
    expectGone('Sign out?');
  });

  test('a form scrolls to a field that the keyboard would cover, and no further', async () => {
    await launch(BOOKING_FORM, { user: meera });
    const { getNativeScrollRef, scrollTo } = ScrollView.prototype;
    const note = screen.getByLabelText(/^Note for/);
    spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_within, answer) => answer(0, 600, 300, 100),
    });
    function scrollsIn(height) {
      scrollTo.mockClear();
      getNativeScrollRef.mockReturnValueOnce({});
      fireEvent(note, 'layout', { nativeEvent: { layout: { height } } });
      return scrollTo.mock.calls.map(([{ y }]) => y);
    }

    expect(scrollsIn(800)).toEqual([]);
    const [y] = scrollsIn(300);
    expect(y + 300).toBeGreaterThan(700);
    expect(y + 300).toBeLessThan(750);
    fireEvent.scroll(note, { nativeEvent: { contentOffset: { y: 500 } } });
    expect(scrollsIn(300)).toEqual([]);
  });

  test('a screen reader hears a count change', async () => {
    await launch(BOOKING_FORM, { user: meera });
    await tap('More: Guests');
    expect(screen.getByText('3').props.accessibilityLiveRegion).toBe('polite');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Platform.select({ ios: [['3']], android: [] }),
    );
  });

  if (Platform.OS !== 'android') return;

  describe("Android's back button", () => {
    const handlers = new Set();
    beforeEach(() => {
      spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
      });
    });

    async function pressBack() {
      let isHandled;
      act(() => void (isHandled = [...handlers].reverse().some((handler) => handler())));
      await settle();
      return isHandled ? 'stayed' : 'closed the app';
    }

    test('leads Home from a link, and only then closes the app', async () => {
      await launch(`/restaurant/${kokum.id}`);
      expect(await pressBack()).toBe('stayed');
      expect(screen).toHavePathname('/');
      expect(await pressBack()).toBe('closed the app');
    });

    test('goes from the code back to the number', async () => {
      await launch('/profile');
      await tap('Sign in');
      await requestCode();
      await pressBack();
      expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
      await pressBack();
      expect(screen).toHavePathname('/profile');
    });
  });
});
