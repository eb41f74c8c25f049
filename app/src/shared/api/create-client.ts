import { ROUTES, type Route, type RouteName } from '@hereabouts/contract';
import { createListeners } from '../listeners';
import { failedWith } from './api-error';
import { createTokenKeeper, type TokenVault } from './token-keeper';
import { createTransport, type Input, type Reply, type RequestParts } from './transport';

type InputArgument<Name extends RouteName> = object extends Input<Name> ? [input?: Input<Name>] : [input: Input<Name>];

/** The first renewal may only take up another tab's tokens, which can have expired too. */
const MOST_RENEWALS = 2;

/** The HTTP client and its tokens. It uses nothing from React Native, so it also runs in Node. */
export function createClient(options: Parameters<typeof createTransport>[0] & { vault: TokenVault }) {
  const send = createTransport(options);
  const tokens = createTokenKeeper(options.vault, (refreshToken) => send('refresh', { body: { refreshToken } }));
  const suspended = createListeners();

  async function sendSignedIn<Name extends RouteName>(name: Name, parts: RequestParts) {
    let accessToken = tokens.accessToken();
    for (let renewals = 0; ; renewals++) {
      try {
        return await send(name, parts, accessToken);
      } catch (error) {
        if (!failedWith(error, 'unauthorized') || renewals === MOST_RENEWALS) throw error;
        accessToken = await tokens.renew(accessToken);
      }
    }
  }

  async function call<Name extends RouteName>(name: Name, ...[input]: InputArgument<Name>): Promise<Reply<Name>> {
    const route: Route = ROUTES[name];
    const parts = (input ?? {}) as RequestParts;
    try {
      return await (route.access === 'public' ? send(name, parts) : sendSignedIn(name, parts));
    } catch (error) {
      if (failedWith(error, 'suspended')) suspended.notify();
      throw error;
    }
  }

  const signOutWith = (accessToken: string) => send('signOut', {}, accessToken);

  return { call, signOutWith, tokens, suspended };
}
