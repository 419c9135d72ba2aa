import { AccessibilityInfo } from 'react-native';

import { createScreenReader } from './screenReader';

test('reports a screen reader that was running at launch', async () => {
  const answer = Promise.resolve(true);
  AccessibilityInfo.isScreenReaderEnabled.mockReturnValueOnce(answer);

  const screenReader = createScreenReader();
  await answer;

  expect(screenReader.isEnabled()).toBe(true);
});

test('reports a screen reader that is turned on later', () => {
  const screenReader = createScreenReader();
  const [eventName, handleChange] = AccessibilityInfo.addEventListener.mock.lastCall;

  handleChange(true);

  expect([eventName, screenReader.isEnabled()]).toEqual(['screenReaderChanged', true]);
});
