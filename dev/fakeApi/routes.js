import { getUser, updateUser } from './accounts';
import { ApiError } from './apiError';
import { pullChanges } from './pull';
import { pushEdits } from './push';

const RECEIPT_PATTERN = /^stand-in:(.+)$/;
const NO_CONTENT = { status: 204, body: null };

/** Starts a session, and the trial if this is the first. Returns a `Session`. */
export function signIn({ sessions, now }, account) {
  if (getUser(account).trialStartedAt === null) {
    updateUser(account, { trialStartedAt: new Date(now()).toISOString() });
  }
  return { tokens: sessions.startSession(account), user: getUser(account), serverTime: now() };
}

function handleCreateSession({ state, body }) {
  return { status: 200, body: signIn(state, state.authorizationCodes.redeemCode(body)) };
}

function handleRefresh({ state, body }) {
  return { status: 200, body: state.sessions.rotateTokens(body.refreshToken) };
}

function handleSignOut({ state, body }) {
  state.sessions.signOut(body.refreshToken);
  return NO_CONTENT;
}

function handleDeleteAccount({ state, account }) {
  state.sessions.endSessions(account);
  state.accounts.delete(account.email);
  return NO_CONTENT;
}

function handlePull({ state, account, query }) {
  return { status: 200, body: pullChanges(account, query, state.now()) };
}

function handlePush({ state, account, body }) {
  const result = pushEdits(account, body.edits, state.now());
  return { status: result.rejections ? 422 : 200, body: result };
}

function handleVerifyPurchase({ state, account, body }) {
  const purchaseId = RECEIPT_PATTERN.exec(body.receipt)?.[1];
  if (!purchaseId) throw new ApiError('invalid_receipt', 'The receipt is not valid.');
  const owner = [...state.accounts.values()].find(
    (candidate) => getUser(candidate).purchaseId === purchaseId,
  );
  if (owner && owner !== account) {
    throw new ApiError('purchase_in_use', 'This purchase belongs to another account.');
  }
  if (!owner) updateUser(account, { purchased: true, purchaseId });
  return { status: 200, body: getUser(account) };
}

/** `schema` names the request body's schema in openapi.yaml. */
export const ROUTES = {
  'GET /health': { isPublic: true, handle: () => NO_CONTENT },
  'POST /auth/session': { isPublic: true, schema: 'SessionRequest', handle: handleCreateSession },
  'POST /auth/refresh': { isPublic: true, schema: 'RefreshTokenRequest', handle: handleRefresh },
  'POST /auth/sign-out': { isPublic: true, schema: 'RefreshTokenRequest', handle: handleSignOut },
  'DELETE /account': { handle: handleDeleteAccount },
  'GET /sync': { handle: handlePull },
  'POST /sync': { schema: 'PushRequest', handle: handlePush },
  'POST /purchases/verify': { schema: 'PurchaseRequest', handle: handleVerifyPurchase },
};
