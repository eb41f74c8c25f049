/** @jsxImportSource preact */
import { DELETED_USERNAME, type Tone } from '@hereabouts/contract';
import type { ComponentChildren, VNode } from 'preact';
import type { Page } from '../queries/paging';
import { CONSOLE } from '../visit';

const TIME = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);
export const counted = (count: number, thing: string): string => `${count} ${thing}${count === 1 ? '' : 's'}`;
export const nameOf = (username: string | null): string => username ?? DELETED_USERNAME;

export const Time = ({ at }: { at: Date }) => (
  <time className="quiet" dateTime={at.toISOString()}>
    {TIME.format(at)} UTC
  </time>
);

export const Pill = ({ tone = 'neutral', children }: { tone?: Tone; children: string }) => (
  <span className={`pill ${tone}`}>{children}</span>
);

export const UserLink = ({ id, username }: { id: string; username: string | null }) => (
  <a href={`${CONSOLE}/users/${id}`}>{nameOf(username)}</a>
);

/** Text from a user, in a block of its own, so that its direction marks and stacked accents stay inside it. */
export const Written = ({ text, excerpt = false }: { text: string; excerpt?: boolean }) => (
  <p dir="auto" className={excerpt ? 'written excerpt' : 'written'}>
    {text}
  </p>
);

export const StateChips = ({ states, current }: { states: readonly string[]; current: string }) => (
  <nav aria-label="State" className="row chips">
    {states.map((state) => (
      <a key={state} className="button" href={`?state=${state}`} aria-current={state === current ? 'page' : undefined}>
        {capitalised(state)}
      </a>
    ))}
  </nav>
);

type PagedProps<Item> = {
  page: Page<Item>;
  /** What the link to the next page keeps. */
  keep?: Record<string, string>;
  empty: [title: string, line: string];
  className?: string;
  children: (item: Item) => ComponentChildren;
};

export function Paged<Item>({
  page,
  keep,
  empty: [title, line],
  className = 'cards pairs',
  children,
}: PagedProps<Item>): VNode {
  if (page.items.length === 0) {
    return (
      <div className="card empty">
        <strong>{title}</strong>
        <p className="quiet">{line}</p>
      </div>
    );
  }
  return (
    <>
      <ul className={className}>{page.items.map(children)}</ul>
      {page.next && (
        <p>
          <a className="button" rel="next" href={`?${new URLSearchParams({ ...keep, after: page.next })}`}>
            Next page
          </a>
        </p>
      )}
    </>
  );
}
