const VARIANTS = {
  development: { name: 'Thenly Dev', applicationId: 'app.thenly.dev' },
  preview: { name: 'Thenly Preview', applicationId: 'app.thenly.preview' },
  production: { name: 'Thenly', applicationId: 'app.thenly' },
};

function readApiUrl({ API_URL }, variant) {
  const isDevelopment = variant === 'development';
  if (!API_URL) {
    if (isDevelopment) return undefined;
    throw new Error(`API_URL is required when APP_VARIANT is "${variant}".`);
  }
  const protocols = isDevelopment ? ['http:', 'https:'] : ['https:'];
  if (!URL.canParse(API_URL) || !protocols.includes(new URL(API_URL).protocol)) {
    throw new Error(`API_URL must start with ${protocols.join('// or ')}//, got "${API_URL}".`);
  }
  return API_URL.replace(/\/+$/, '');
}

function readBuildNumber({ BUILD_NUMBER }) {
  if (!BUILD_NUMBER) return 1;
  if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, got "${BUILD_NUMBER}".`);
  }
  return Number(BUILD_NUMBER);
}

function readMapboxToken({ MAPBOX_TOKEN }) {
  if (MAPBOX_TOKEN && !MAPBOX_TOKEN.startsWith('pk.')) {
    throw new Error('MAPBOX_TOKEN must be a public token ("pk."), because the app embeds it.');
  }
  return MAPBOX_TOKEN || undefined;
}

/** Returns the paths of Firebase's services files, or undefined when neither is configured. */
function readFirebaseFiles({ GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST }) {
  if (!GOOGLE_SERVICES_JSON && !GOOGLE_SERVICES_PLIST) return undefined;
  if (!GOOGLE_SERVICES_JSON || !GOOGLE_SERVICES_PLIST) {
    throw new Error('GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST must be set together.');
  }
  return { android: GOOGLE_SERVICES_JSON, ios: GOOGLE_SERVICES_PLIST };
}

/** Returns the build's settings from environment variables, and throws on an invalid one. */
function readSettings(env) {
  const variant = env.APP_VARIANT || 'development';
  if (!Object.hasOwn(VARIANTS, variant)) {
    const variantNames = Object.keys(VARIANTS).join(', ');
    throw new Error(`APP_VARIANT must be one of ${variantNames}, got "${variant}".`);
  }
  return {
    ...VARIANTS[variant],
    isDevelopment: variant === 'development',
    apiUrl: readApiUrl(env, variant),
    buildNumber: readBuildNumber(env),
    mapboxToken: readMapboxToken(env),
    firebaseFiles: readFirebaseFiles(env),
  };
}

module.exports = { readFirebaseFiles, readSettings };
