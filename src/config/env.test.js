function loadConfig(expoConfig) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({
    expoConfig: { scheme: 'app.thenly', extra: {}, ...expoConfig },
  }));
  return require('./env').config;
}

it("prefers the build's API address to Metro's host", () => {
  const extra = { apiUrl: 'https://api.thenly.example' };
  expect(loadConfig({ extra, hostUri: '192.0.2.7:8081' }).apiUrl).toBe(extra.apiUrl);
});

it("uses port 8080 on Metro's host when the build has no API address", () => {
  expect(loadConfig({ hostUri: '192.0.2.7:8081' }).apiUrl).toBe('http://192.0.2.7:8080');
});

it("redirects sign-in to the variant's scheme", () => {
  expect(loadConfig({ scheme: 'app.thenly.dev' }).redirectUri).toBe('app.thenly.dev:/auth');
});
