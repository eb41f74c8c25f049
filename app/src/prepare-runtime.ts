// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { config } from 'zod';

// Otherwise zod tries `new Function`, which the web build's content security policy forbids.
config({ jitless: true });
