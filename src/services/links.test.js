import { Linking } from 'react-native';

import { createLinks } from './links';

async function subscribeAfterLaunch(launchUrl) {
  const listeners = new Set();
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const urls = [];
  const unsubscribe = createLinks().subscribe((url) => urls.push(url));
  await new Promise(setImmediate);
  return { urls, unsubscribe, openUrl: (url) => listeners.forEach((notify) => notify({ url })) };
}

test('the launch URL is delivered', async () => {
  const { urls } = await subscribeAfterLaunch('app.thenly:/auth?code=1');

  expect(urls).toEqual(['app.thenly:/auth?code=1']);
});

test('later URLs are delivered until the subscription ends', async () => {
  const { urls, unsubscribe, openUrl } = await subscribeAfterLaunch(null);

  openUrl('app.thenly://task/1');
  unsubscribe();
  openUrl('app.thenly://task/2');

  expect(urls).toEqual(['app.thenly://task/1']);
});
