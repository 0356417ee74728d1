import { createAppStore } from '@hoistbook/mobile/src/createAppStore';
import { requestSignInCode, signIn } from '@hoistbook/mobile/src/actions/sessionActions';

/** Resolves to `{ email, code }` for `email`, or without it, for the latest request. Empty without a code. */
export async function fetchSignInCode(apiUrl, email) {
  const response = await fetch(`${apiUrl}/dev/sign-in-code${email ? `?email=${encodeURIComponent(email)}` : ''}`);
  return response.ok ? response.json() : {};
}

/** Stores a session for `email` through the app's own sign-in. The app opens it at its next launch. */
export async function storeDemoSession(services, email) {
  const store = createAppStore(services);
  await fetch(`${services.apiUrl}/dev/rate-limits`, { method: 'DELETE' });
  await store.dispatch(requestSignInCode(email));
  await store.dispatch(signIn(await fetchSignInCode(services.apiUrl, email)));
}
