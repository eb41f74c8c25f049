// FlashList reuses its cells and moves them by their style alone. Tab and screen readers follow the document's order.
import { useLayoutEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

function sortCells(list: Element) {
  const cells = [...list.children];
  const focused = cells.find((cell) => cell.contains(document.activeElement));
  const sorted = cells.sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  // Moving an element takes its focus away, so the others are arranged around that one.
  const pivot = focused ? sorted.indexOf(focused) : sorted.length >> 1;
  for (let place = pivot - 1; place >= 0; place--) {
    const [cell, next] = [sorted[place], sorted[place + 1]];
    if (cell && next && !(cell.compareDocumentPosition(next) & Node.DOCUMENT_POSITION_FOLLOWING)) next.before(cell);
  }
  for (let place = pivot + 1; place < sorted.length; place++) {
    const [previous, cell] = [sorted[place - 1], sorted[place]];
    if (previous && cell && !(previous.compareDocumentPosition(cell) & Node.DOCUMENT_POSITION_FOLLOWING)) {
      previous.after(cell);
    }
  }
}

/** For the view that fills a cell: keeps that cell at its place in the document. */
export function useReadingOrder(index: number): Ref<View> {
  const content = useRef<View>(null);
  useLayoutEffect(() => {
    const cell = (content.current as unknown as Element | null)?.parentElement;
    const list = cell?.parentElement;
    if (!cell || !list) return;
    indexes.set(cell, index);
    unsorted.add(list);
    queueMicrotask(() => unsorted.delete(list) && sortCells(list));
  }, [index]);
  return content;
}
