import { fileURLToPath } from 'node:url';

// This file and the bundle both sit one folder below server/, so the same paths serve both.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../drizzle', import.meta.url));
export const WEB_APP_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));
