import { useSession } from '@/shared/session';
import { SignedInStack } from './SignedInStack';

/** Chooses what the session allows. */
export function Root() {
  const me = useSession((session) => session.me);
  return me && <SignedInStack key={me.id} />;
}
