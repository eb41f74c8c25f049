/** @jsxImportSource preact */
import type { Page } from '../queries/paging';
import type { SupportRequest } from '../queries/support';
import { PostButton } from './forms';
import { Paged, Pill, StateChips, Time, UserLink, Written } from './parts';

export const REQUEST_STATES = ['open', 'done'] as const;

export const SupportPage = ({ state, page }: { state: SupportRequest['state']; page: Page<SupportRequest> }) => (
  <>
    <div className="row spread">
      <h1>Support requests</h1>
      <StateChips states={REQUEST_STATES} current={state} />
    </div>
    <Paged
      page={page}
      keep={{ state }}
      className="cards"
      empty={[
        state === 'open' ? 'No open requests' : 'None done yet',
        'People write to support from Settings in the app.',
      ]}
    >
      {({ id, userId, username, status, message, createdAt }) => (
        <li className="card">
          <div className="row spread">
            <div className="row">
              <h2>
                <UserLink id={userId} username={username ?? 'No username yet'} />
              </h2>
              {status === 'suspended' && <Pill tone="error">Suspended</Pill>}
            </div>
            <Time at={createdAt} />
          </div>
          <Written text={message} />
          {state === 'open' && <PostButton to={`/support/${id}/done`} label="Mark as done" />}
        </li>
      )}
    </Paged>
  </>
);
