import { z } from 'zod';

// The Content-Security-Policy forbids `eval`, which zod tries as soon as a schema is defined.
z.config({ jitless: true });
