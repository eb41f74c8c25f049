import { defineConfig } from '@playwright/test';
import tests from './playwright.config';

export default defineConfig(tests, { testDir: 'screens', testMatch: '*.shots.ts', timeout: 600_000 });
