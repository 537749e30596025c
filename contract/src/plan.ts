import type { z } from 'zod';

import { userSchema } from './auth';

export const planSchema = userSchema.pick({ plan: true, planRenewsAt: true });
export type Plan = z.infer<typeof planSchema>;
