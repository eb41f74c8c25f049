import type { LatLng } from '@hereabouts/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import { onSpiral, type TestServer } from '../../server/test/support';
import { settle } from './appearance';

export const rows = (page: Page) => page.getByTestId('room-row');
export const row = (page: Page, name: string) => rows(page).and(page.getByRole('button', { name: `${name},` }));

/** The rows' names in the document's order, which is the order that a screen reader follows. */
export const rowNames = (page: Page) =>
  rows(page).evaluateAll((all) =>
    all.map((element) => element.querySelector('[role="group"]')!.ariaLabel!.split(',')[0]),
  );

export const expectRows = (page: Page, names: string[]) => expect.poll(() => rowNames(page)).toEqual(names);

export const numbered = (count: number) => Array.from({ length: count }, (_, index) => `Room ${index + 1}`);

/** Rooms that all cover `at`, named Room 1, Room 2, … from the nearest, which is 20 m away. */
export async function makeRooms(server: TestServer, at: LatLng, count: number) {
  const made = [];
  let creator;
  for (const [index, name] of numbered(count).entries()) {
    if (index % 20 === 0) creator = await server.signUp({ at });
    const terms = { guestsAllowed: index % 2 === 0, venue: 'Hall 2', description: 'What this room is about.' };
    const center = onSpiral(at, index, 20 + 5 * index);
    const room = await creator.createRoom({ name, center, radiusM: 1000, ...terms });
    made.push({ ...room, owner: creator });
  }
  return made;
}

/** The rows that lie wholly inside the list's visible part. */
export const wholeRows = (page: Page) =>
  rows(page).evaluateAll((all) => {
    const list = document.querySelector('[data-testid="room-list"]')!.getBoundingClientRect();
    const space = document.querySelector('[data-testid="nearby-space"]')!.getBoundingClientRect();
    return all
      .map((element) => ({
        name: element.querySelector('[role="group"]')!.ariaLabel!.split(',')[0],
        ...element.getBoundingClientRect().toJSON(),
      }))
      .filter(({ top, bottom }) => top >= list.top && bottom <= Math.min(list.bottom, space.bottom));
  });

export async function scrollList(page: Page, by: number) {
  // A list that is still being measured has nowhere to scroll to.
  await rows(page).first().waitFor();
  await settle(page);
  await page.getByTestId('room-list').hover({ position: { x: 8, y: 100 } });
  await page.mouse.wheel(0, by);
}

export async function tabTo(page: Page, target: Locator) {
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error('Tab never reached it');
}

/** Collects announcements from now on, since each stays in the page for only a moment. */
export async function listenTo(page: Page) {
  const heard = await page.locator('#announcements').evaluateHandle((region) => {
    const lines: string[] = [];
    const keep = ({ addedNodes }) => lines.push(...[...addedNodes].map((line) => line.textContent));
    new MutationObserver((changes) => changes.forEach(keep)).observe(region, { childList: true });
    return lines;
  });
  return () => heard.jsonValue();
}

export const NEARBY_CALL = '**/rooms/nearby';

export const failNearby = (page: Page) =>
  page.route(NEARBY_CALL, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: 'Something went wrong.' } } }),
  );

/** Keeps Nearby's requests waiting until the returned function is called. */
export async function holdNearby(page: Page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(NEARBY_CALL, (route) => released.then(() => route.fallback()).catch(() => {}));
  return release as () => void;
}

/** A device that finds no position until `restoreSignal`. */
export const withoutSignal = (page: Page) =>
  page.addInitScript(() => (navigator.geolocation.watchPosition = () => 1_000_000));
export const restoreSignal = (page: Page) => page.evaluate(() => delete navigator.geolocation.watchPosition);

/** With permissions granted for others alone, the browser reports location as denied. */
export const denyLocation = (page: Page) => page.context().grantPermissions([]);

/** As on a plain http address other than localhost. */
export const withInsecureAddress = (page: Page) =>
  page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
