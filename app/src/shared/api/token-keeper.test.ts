import { ApiError } from './api-error';
import { createTokenKeeper } from './token-keeper';

const pair = (n) => ({ accessToken: `access-${n}`, refreshToken: `refresh-${n}` });

function sharedVault(initial) {
  let stored = initial;
  let queue = Promise.resolve();
  return {
    read: async () => stored,
    write: async (next) => void (stored = next),
    exclusively(task) {
      const result = queue.then(task);
      queue = result.catch(() => undefined);
      return result;
    },
  };
}

async function openTab(vault, exchange) {
  const keeper = createTokenKeeper(vault, exchange);
  await keeper.load();
  return keeper;
}

test('two tabs that meet an expired token at once make one refresh', async () => {
  const vault = sharedVault(pair(1));
  const exchange = jest.fn(async () => pair(2));
  const tabs = [await openTab(vault, exchange), await openTab(vault, exchange)];
  expect(await Promise.all(tabs.map((tab) => tab.renew('access-1')))).toEqual(['access-2', 'access-2']);
  expect(exchange).toHaveBeenCalledTimes(1);
});

test('a request that was slow to fail takes the token that has already been renewed', async () => {
  const exchange = jest.fn(async () => pair(2));
  const keeper = await openTab(sharedVault(pair(1)), exchange);
  await keeper.renew('access-1');
  expect(await keeper.renew('access-1')).toBe('access-2');
  expect(exchange).toHaveBeenCalledTimes(1);
});

test.each(['offline', 'unavailable', 'internal', 'rate_limited'])(
  'a refresh that fails with %s keeps the session',
  async (code) => {
    const vault = sharedVault(pair(1));
    const keeper = await openTab(vault, () => Promise.reject(new ApiError(code)));
    const refused = jest.fn();
    keeper.onRefused(refused);
    await expect(keeper.renew('access-1')).rejects.toMatchObject({ code });
    expect(refused).not.toHaveBeenCalled();
    expect(await vault.read()).toEqual(pair(1));
  },
);

test('a refused refresh ends the session', async () => {
  const vault = sharedVault(pair(1));
  const keeper = await openTab(vault, () => Promise.reject(new ApiError('unauthorized')));
  const refused = jest.fn();
  keeper.onRefused(refused);
  await expect(keeper.renew('access-1')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(refused).toHaveBeenCalledTimes(1);
  expect(await vault.read()).toBeNull();
});

test('a refresh that lands after sign-out does not sign back in', async () => {
  const vault = sharedVault(pair(1));
  const keeper = await openTab(vault, async () => {
    await keeper.keep(null);
    return pair(2);
  });
  await expect(keeper.renew('access-1')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await vault.read()).toBeNull();
});

test('when storage refuses writes, the session goes on with its newest tokens', async () => {
  const vault = { read: async () => pair(1), write: () => Promise.reject(new Error('full')) };
  const keeper = await openTab(vault, async (token) => pair(Number(token.split('-')[1]) + 1));
  await keeper.renew('access-1');
  expect(await keeper.renew('access-2')).toBe('access-3');
});
