/** @jsxImportSource preact */
import type { Verdict } from '../actions';
import type { RecordedAction } from '../queries/record';
import type { Report, Said } from '../queries/reports';
import type { DescribedRoom } from '../queries/rooms';
import type { Account } from '../queries/users';
import { CloseRoomForm, PostButton, SuspendForm } from './forms';
import { nameOf, Time, UserLink, Written } from './parts';
import { ActionHistory } from './RecordPage';
import { ReportPills } from './ReportsPage';
import { RoomFacts } from './RoomsPage';
import { AccountFacts } from './UsersPage';

type Props = {
  report: Report;
  messages: Said[];
  target: Account;
  room: DescribedRoom | null;
  actions: RecordedAction[];
};

const Conversation = ({ report, messages }: Pick<Props, 'report' | 'messages'>) => (
  <section className="card">
    <h2>The message in its context</h2>
    <p className="quiet">
      Shown as written, before the filter.
      {report.hidden && ' Enough people reported it that strict readers no longer see it.'}
    </p>
    <ol>
      {messages.map(({ id, userId, username, text, createdAt }) => (
        <li key={id} className="said" aria-current={id === report.messageId ? 'true' : undefined}>
          <div className="row">
            <UserLink id={userId} username={username} />
            <Time at={createdAt} />
            {id === report.messageId && <strong className="quiet">Reported</strong>}
          </div>
          <Written text={text ?? ''} />
        </li>
      ))}
    </ol>
  </section>
);

function Decisions({ report, target, room }: Pick<Props, 'report' | 'target' | 'room'>) {
  const to = (verdict: Verdict) => `/reports/${report.id}/${verdict}`;
  return (
    <section className="card decisions">
      <h2>Decide</h2>
      {target.status === 'active' && <SuspendForm to={to('suspend')} />}
      {room?.open && <CloseRoomForm to={to('close_room')} />}
      <PostButton to={to('action')} label="Mark as actioned" />
      <PostButton to={to('dismiss')} label="Dismiss" />
      <p className="quiet">
        Suspending or closing also marks it as actioned. A dismissed report no longer counts against its message.
      </p>
    </section>
  );
}

export const ReportPage = ({ report, messages, target, room, actions }: Props) => (
  <>
    <div className="row">
      <h1>Report against {nameOf(target.username)}</h1>
      <ReportPills report={report} />
    </div>
    <div className="columns">
      <div className="stack">
        <section className="card">
          <div className="row spread">
            <h2>
              From <UserLink id={report.reporterId} username={report.reporterName} />
            </h2>
            <Time at={report.createdAt} />
          </div>
          {report.note ? <Written text={report.note} /> : <p className="quiet">They left no note.</p>}
        </section>
        {messages.length > 0 && <Conversation report={report} messages={messages} />}
      </div>
      <div className="stack">
        <section className="card">
          <AccountFacts account={target} />
        </section>
        {room && (
          <section className="card">
            <RoomFacts room={room} />
          </section>
        )}
        {report.state === 'open' && <Decisions report={report} target={target} room={room} />}
        <ActionHistory actions={actions} />
      </div>
    </div>
  </>
);
