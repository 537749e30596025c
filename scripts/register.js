// `node --import ./scripts/register.js file.ts` runs TypeScript that may import the app's services.
import 'tsx';

import { register } from 'node:module';

register('./sql-loader.js', import.meta.url);
