import { type Plan, planSchema } from '@clasp/contract';
import { isEqual } from 'es-toolkit';

import type { Billing } from '@/ports/billing';

import type { Context } from '../account/context';
import { changeSession, readSession } from '../session/stored-session';

/** Undefined where nothing is for sale. */
export function billingOf({ ports, user, api }: Context): Billing | undefined {
	return ports.billing?.(user.id, api);
}

/** The plan as this device last heard it, which needs no network. */
export async function knownPlan({ ports, user }: Context): Promise<Plan> {
	const stored = (await readSession(ports))?.user;
	return planSchema.parse(stored?.id === user.id ? stored : user);
}

export async function refreshPlan(context: Context): Promise<Plan> {
	const { ports, user, api } = context;
	const plan = planSchema.parse(await (billingOf(context)?.getPlan() ?? api.plan.read()));
	if (isEqual(plan, await knownPlan(context))) return plan;
	await changeSession(ports, (session) =>
		session?.user.id === user.id ? { ...session, user: { ...session.user, ...plan } } : session,
	);
	return plan;
}
