import { mockAppState } from '../../test/helpers/appState';
import { createLifecycle } from './lifecycle';

function subscribeIn(initialState) {
  const setAppState = mockAppState(initialState);
  const reports = [];
  const unsubscribe = createLifecycle().subscribe((isForeground) => reports.push(isForeground));
  return { setAppState, reports, unsubscribe };
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('a launch in the state %s reports %p at once', (appState, isForeground) => {
  expect(subscribeIn(appState).reports).toEqual([isForeground]);
});

test('changes are reported until the subscription ends', () => {
  const { setAppState, reports, unsubscribe } = subscribeIn('active');

  setAppState('background');
  unsubscribe();
  setAppState('active');

  expect(reports).toEqual([true, false]);
});
