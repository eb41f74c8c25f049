import { SECOND } from '@hereabouts/contract';

// A live region must be in the document before its text is.
const region = document.body.appendChild(document.createElement('div'));
region.id = 'announcements';
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(text: string) {
  const line = region.appendChild(document.createElement('div'));
  line.textContent = text;
  setTimeout(() => line.remove(), 3 * SECOND);
}

/** Browsers announce the `alert` role by themselves. */
export function useSpoken(_text: string | undefined) {}
