export { expect, type Page } from '@playwright/test';
export { newPhone, newPlace, north, TEST_CODE, type TestPerson, type TestServer } from '../../server/test/support';
export { expectAccessible, settle, shoot } from './appearance';
export { moveTo, test, type OpenOptions } from './fixtures';
export { button, composer } from './locators';
export { SIZES, THEMES, type Size, type Theme } from './sizes';
export { askForCode, signIn } from './signing-in';
