import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { signInForTest } from '@/testing/accounts';

import { choose, useCameraChoices } from '../camera-choices';
import { watchAppState } from './camera-driver';
import { phoneCamera, resetPhoneCamera } from './phone-camera';

// Importing this gives each test a signed-in user and a camera with no faults.

export const isIos = Platform.OS === 'ios';
export const clip = {
  uri: 'clip.mp4',
  facts: { kind: 'video', durationMs: 60_000, width: 720, height: 1280, hasAudio: true },
};
const spies = [];
export const spyOn = (...what) => spies[spies.push(jest.spyOn(...what)) - 1];
export const emit = (event, detail) => act(() => phoneCamera.session.emit(event, detail));
export const gesture = (id, ...events) =>
  act(() => fireGestureHandler(getByGestureTestId(id), events));

beforeEach(async () => {
  // The camera and its clocks change the screen by themselves, outside any `act`.
  const { error } = console;
  spyOn(console, 'error').mockImplementation(
    (...words) => /not wrapped in act/.test(words[0]) || error(...words),
  );
  resetPhoneCamera();
  watchAppState();
  choose(useCameraChoices.getInitialState());
  await signInForTest();
});

afterEach(() => {
  spies.splice(0).forEach((spy) => spy.mockRestore());
  expect(phoneCamera.misuses).toEqual([]);
});
