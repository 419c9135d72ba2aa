function followLink(page, name) {
  return Promise.all([page.waitForEvent('load'), page.getByRole('link', { name }).tap()]);
}

async function submitForm(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`input[name="${name}"]`).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').first().tap()]);
}

async function requestSignUpCode(page, { email, password }) {
  await followLink(page, 'Create an account');
  await submitForm(page, { email: `new.${email}`, password });
}

async function requestResetCode(page, { email }) {
  await followLink(page, 'Forgot your password?');
  await submitForm(page, { email });
}

const STEPS_BY_NAME = {
  'sign-in': () => {},
  'sign-in-refused': (page, { email }) => submitForm(page, { email, password: 'wrong-password' }),
  'sign-up': (page) => followLink(page, 'Create an account'),
  'sign-up-invalid': (page) => requestSignUpCode(page, { email: 'sam', password: 'short' }),
  'sign-up-code': requestSignUpCode,
  reset: (page) => followLink(page, 'Forgot your password?'),
  'reset-code': requestResetCode,
  'invalid-request': (page) => page.goto(new URL('/auth/authorize', page.url()).href),
};

export default Object.entries(STEPS_BY_NAME).map(([name, runSteps]) => ({
  name: `hosted-${name}`,
  account: { hasSampleData: false },
  isSignedOut: true,
  async prepare({ account, openSignInPage }) {
    const page = await openSignInPage();
    await runSteps(page, account);
    return { page };
  },
}));
