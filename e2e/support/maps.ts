import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { LatLng } from '@hereabouts/contract';
import type { Locator, Page } from '@playwright/test';
import { east, onSpiral, type TestServer } from '../../server/test/support';
import { drawSvgs } from '../../server/test/support/draw-svg';
import { settle } from './appearance';
import { test } from './fixtures';

export { east };

const TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#F2EFE9"/><rect x="150" y="20" width="86" height="70" rx="8" fill="#D5E8C8"/>
  <path d="M0 110H256M128 0V256M0 200H128M50 0V110" stroke="#FFF" stroke-width="10"/></svg>`;

/** Stands in for Yandex on loopback: one made-up tile for every address, or a refusal. */
async function startTileServer() {
  const [image] = drawSvgs([TILE]);
  const requests: URLSearchParams[] = [];
  const server = createServer((request, response) => {
    requests.push(new URL(request.url ?? '', 'http://tiles').searchParams);
    response.writeHead(tiles.status, { 'content-type': 'image/png', 'cache-control': 'no-store' });
    response.end(tiles.status === 200 ? image : undefined);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const tiles = { status: 200, requests, server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/` };
  return tiles;
}

type TileServer = Awaited<ReturnType<typeof startTileServer>>;

/** Tests whose server has a map key. */
export const tiledTest = test.extend<{ tiles: TileServer }, { tileServer: TileServer }>({
  tileServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const tiles = await startTileServer();
      await use(tiles);
      tiles.server.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
  async tiles({ tileServer }, use) {
    tileServer.requests.length = 0;
    await use(Object.assign(tileServer, { status: 200 }));
  },
  serverEnv: ({ tiles }, use) => use({ YANDEX_MAPS_KEY: 'test-key', MAP_TILES_URL: tiles.url }),
});

export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

/** An element's box once the map has come to rest, with its middle and the middle of its bottom edge. */
export async function boxOf(locator: Locator) {
  await locator.waitFor();
  await settle(locator.page());
  const box = (await locator.boundingBox())!;
  const x = box.x + box.width / 2;
  return { ...box, middle: { x, y: box.y + box.height / 2 }, tip: { x, y: box.y + box.height } };
}

/** Metres a pixel, as the scale bar tells it. */
export async function scaleOf(page: Page) {
  const { width } = await boxOf(shown(page, 'map-scale-bar'));
  const text = await shown(page, 'map-scale').innerText();
  return (parseFloat(text) * (text.endsWith('km') ? 1000 : 1)) / width;
}

/** A hand trembles as it stops. Gesture Handler skips a move that leaves or enters its view, as a last long one may. */
const TREMOR = [1, 0];

export async function drag(page: Page, from: { x: number; y: number }, by: { x: number; y: number }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 12 });
  await settle(page);
  for (const off of TREMOR) await page.mouse.move(from.x + by.x + off, from.y + by.y);
  // A pause, so that the map is put down and not thrown.
  await settle(page);
  await page.mouse.up();
}

/** The same with a finger. */
export async function swipe(page: Page, from: { x: number; y: number }, by: { x: number; y: number }) {
  const device = await page.context().newCDPSession(page);
  for (let step = 0; step <= 12; step++) {
    const touchPoints = [{ x: from.x + (by.x * step) / 12, y: from.y + (by.y * step) / 12 }];
    await device.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await settle(page);
  for (const off of TREMOR) {
    const touchPoints = [{ x: from.x + by.x + off, y: from.y + by.y }];
    await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await settle(page);
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const NAMES = ['Main stage', 'Food trucks', 'Lost and found', 'Night market', 'Gate 12', 'Chess corner', 'Ride share'];

/** Rooms on a spiral about a place, every one of which reaches it. */
export async function roomsAround(server: TestServer, at: LatLng, count: number, farthestM = 600) {
  for (let first = 0; first < count; first += 20) {
    const creator = await server.signUp({ at });
    for (let index = first; index < Math.min(count, first + 20); index++) {
      const metres = farthestM * Math.sqrt((index + 0.5) / count);
      await creator.createRoom({
        name: `${NAMES[index % NAMES.length]}${index < NAMES.length ? '' : ` ${index}`}`,
        center: onSpiral(at, index, metres),
        radiusM: Math.ceil(metres / 100) * 100 + 100,
        password: index % 10 === 3 ? 'secret' : undefined,
      });
    }
  }
}
