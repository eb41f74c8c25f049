import type { Message } from '@hereabouts/contract';
import type { TestPerson } from './person';

/** Has people send flat out, a few at a time each, until their sockets close. */
export function chatUntilCut(people: TestPerson[], room: { id: string }) {
  const acknowledged: Message[] = [];
  /** Sends that were in flight when the socket closed, or that were refused. */
  const unsure: { person: TestPerson; body: string; code?: string }[] = [];
  let sent = 0;
  const ended = Promise.all(
    people.flatMap((person) =>
      [1, 2, 3].map(async () => {
        const { ask } = await person.socket();
        for (;;) {
          const body = `message ${sent++}`;
          try {
            acknowledged.push((await ask('message:send', { roomId: room.id, body, clientId: body })).message);
          } catch (error) {
            return void unsure.push({ person, body, code: (error as { code?: string }).code });
          }
        }
      }),
    ),
  );
  return { acknowledged, unsure, ended, sent: () => sent };
}

export async function wholeHistory(person: TestPerson, room: { id: string }, after = 0): Promise<Message[]> {
  const { messages, more, throughSeq } = await person.history(room, { after, limit: 200 });
  const texts = messages.filter((message) => message.kind === 'text');
  return more ? [...texts, ...(await wholeHistory(person, room, throughSeq))] : texts;
}
