import { useState } from 'react';

/** While `holding`, the value from when the hold began, and otherwise null. A new `subject` takes the value afresh. */
export function useHeld<Value>(value: Value, holding: boolean, subject = ''): { value: Value } | null {
  const [held, setHeld] = useState<{ value: Value; subject: string } | null>(null);
  if (holding ? held?.subject !== subject : held) setHeld(holding ? { value, subject } : null);
  return holding ? held : null;
}
