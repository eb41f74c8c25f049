import { createRequire } from 'node:module';
import path from 'node:path';
import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { SIZES, THEMES, type Size, type Theme } from './sizes';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const SCREENSHOTS = path.resolve(import.meta.dirname, '../../screenshots');

/** Waits for fonts and images, and until the page has stopped changing for a few frames. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frames = 0; stillFrames < 12 && frames < 180; frames++, stillFrames++) {
      await frame();
      const loading = [...document.images].some((image) => !image.complete && image.checkVisibility());
      if (loading || document.fonts.status === 'loading') stillFrames = 0;
    }
    observer.disconnect();
  });
}

async function showIn(page: Page, theme: Theme) {
  await page.emulateMedia({ colorScheme: theme });
  await settle(page);
}

/** Asserts that axe-core finds no serious or critical fault, in the light theme and in the dark. */
export async function expectAccessible(page: Page) {
  // Evaluated rather than added as a script, which the page's content security policy would refuse.
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(AXE);
  for (const theme of THEMES) {
    await showIn(page, theme);
    const faults = await page.evaluate(async () => {
      const { violations } = await window.axe.run({ preload: false, resultTypes: ['violations'] });
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`));
    });
    expect(faults, `accessibility faults in the ${theme} theme`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: null });
}

/** Writes the page as it stands to screenshots/<name>.<size>.<theme>.png, resizing and re-theming it in place. */
export async function shoot(page: Page, name: string, sizes = Object.keys(SIZES) as Size[]) {
  const original = page.viewportSize();
  // Left where it last clicked, the pointer would hover over something else at each size.
  await page.mouse.move(0, 0);
  for (const size of sizes) {
    await page.setViewportSize(SIZES[size]);
    for (const theme of THEMES) {
      await showIn(page, theme);
      await page.screenshot({ path: path.join(SCREENSHOTS, `${name}.${size}.${theme}.png`) });
    }
  }
  if (original) await page.setViewportSize(original);
  await showIn(page, 'light');
}
