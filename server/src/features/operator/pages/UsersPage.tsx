/** @jsxImportSource preact */
import { avatarUrlOf } from '../../../rules/people';
import type { Page } from '../queries/paging';
import type { Account } from '../queries/users';
import { SearchForm } from './forms';
import { counted, Paged, Pill, Time, UserLink } from './parts';

export function Avatar({ account, size }: { account: Account; size: number }) {
  const url = avatarUrlOf(account.avatarId);
  return url ? <img className="avatar" src={url} alt="Their avatar" width={size} height={size} /> : null;
}

export const StatusPill = ({ account }: { account: Account }) =>
  account.suspended ? (
    <Pill tone="error">Suspended</Pill>
  ) : account.status === 'deleted' ? (
    <Pill>Deleted</Pill>
  ) : (
    <Pill tone="success">Active</Pill>
  );

export const AccountLine = ({ account }: { account: Account }) => (
  <p className="quiet">
    {counted(account.reports, 'report')} · Joined <Time at={account.createdAt} />
  </p>
);

export const AccountFacts = ({ account }: { account: Account }) => (
  <>
    <div className="row">
      <Avatar account={account} size={40} />
      <h2>
        <UserLink id={account.id} username={account.username} />
      </h2>
      <StatusPill account={account} />
    </div>
    <AccountLine account={account} />
  </>
);

export const UsersPage = ({ search, page }: { search: string; page: Page<Account> }) => (
  <>
    <h1>{search ? 'Users' : 'Suspended users'}</h1>
    <SearchForm label="Find anyone by the start of their username" search={search} />
    <Paged
      page={page}
      keep={{ search }}
      empty={
        search
          ? ['Nobody found', 'No username starts with that.']
          : ['Nobody is suspended', 'Search for a user, or open a report.']
      }
    >
      {(account) => (
        <li className="card">
          <AccountFacts account={account} />
        </li>
      )}
    </Paged>
  </>
);
