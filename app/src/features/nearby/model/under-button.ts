type Span = { y: number; height: number };

/** The floating button's edges, from the bottom of the list. */
const BUTTON = { top: 72, bottom: 16 };
/** Where a row's first line lies, as shares of its height, which hold at any text size. */
const FIRST_LINE = { top: 0.12, bottom: 0.42 };

/** The row whose distance the floating button would cover while the list is at its top, if any. */
export function rowUnderButton(spanOf: (index: number) => Span | undefined, columns: number, listHeight: number) {
  for (let index = columns - 1; ; index += columns) {
    const row = spanOf(index);
    if (!row || row.y + FIRST_LINE.top * row.height >= listHeight - BUTTON.bottom) return null;
    if (row.y + FIRST_LINE.bottom * row.height > listHeight - BUTTON.top) return index;
  }
}
