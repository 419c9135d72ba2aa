export default [
  { name: 'sign-in', isSignedOut: true },
  { name: 'sign-in-offline', isSignedOut: true, prepare: ({ setOffline }) => setOffline(true) },
];
