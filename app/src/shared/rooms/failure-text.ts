import { errorText, t } from '../i18n';
import { NoFixError } from '../position';

/** The sentence for the failure of something that pings first. */
export const failureText = (error: unknown): string =>
  error instanceof NoFixError ? t('errors.position_stale') : errorText(error);
