import { ROUTES, type Route, type RouteName } from '@hereabouts/contract';
import { createListeners } from '../listeners';
import { failedWith } from './api-error';
import { createTokenKeeper, type TokenVault } from './token-keeper';
import { createTransport, type Input, type Reply, type RequestParts } from './transport';

type InputArgument<Name extends RouteName> = object extends Input<Name> ? [input?: Input<Name>] : [input: Input<Name>];

/** The HTTP client and its tokens. It uses nothing from React Native, so it also runs in Node. */
export function createClient(options: Parameters<typeof createTransport>[0] & { vault: TokenVault }) {
  const send = createTransport(options);
  const tokens = createTokenKeeper(options.vault, (refreshToken) => send('refresh', { body: { refreshToken } }));
  const suspended = createListeners();

  async function sendSignedIn<Name extends RouteName>(name: Name, parts: RequestParts) {
    const accessToken = tokens.accessToken();
    try {
      return await send(name, parts, accessToken);
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
      return send(name, parts, await tokens.renew(accessToken));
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

  return { call, tokens, suspended };
}
