import { cleanToken, LIMITS } from '@hereabouts/contract';

const WHOLE_CODE = new RegExp(`\\b\\d{${LIMITS.code.digits}}\\b`);

/** The digits of a code that was typed, pasted with spaces, or pasted with the whole text around it. */
export function digitsOfCode(raw: string): string {
  const text = cleanToken(raw);
  return WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '');
}
