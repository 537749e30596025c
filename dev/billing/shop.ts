import { EventEmitter } from 'node:events';

import { openDatabase } from '@clasp/server/db/database';
import { users } from '@clasp/server/db/schema';
import { DAY_MS } from '@clasp/server/durations';
import { eq } from 'drizzle-orm';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { PAGES } from './pages';

const PERIOD_MS = 30 * DAY_MS;

interface ShopOptions {
	readonly host: string;
	readonly port: number;
	readonly databaseUrl: string;
	readonly webOrigins: readonly string[];
}

export interface Shop {
	readonly url: string;
	close(): Promise<void>;
}

/** Stands in for a billing vendor: its hosted pages, the plan that it writes, and word of the change. */
export async function startShop({
	host,
	port,
	databaseUrl,
	webOrigins,
}: ShopOptions): Promise<Shop> {
	const db = openDatabase(databaseUrl);
	const changes = new EventEmitter().setMaxListeners(0);
	const app = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
	app.setValidatorCompiler(validatorCompiler);
	app.addContentTypeParser(
		'application/x-www-form-urlencoded',
		{ parseAs: 'string' },
		(_request, form, done) => done(null, Object.fromEntries(new URLSearchParams(String(form)))),
	);

	const appLinks = ['clasp://', ...webOrigins.map((origin) => `${origin}/`)];
	const account = z.object({ userId: z.uuid() });
	const visit = {
		params: account.extend({ page: z.enum(['checkout', 'manage']) }),
		querystring: z.object({
			back: z.string().refine((link) => appLinks.some((start) => link.startsWith(start))),
		}),
	};
	const body = z.object({ choice: z.enum(['pay', 'refuse', 'end', 'leave']) });

	async function setPlan(userId: string, isPro: boolean): Promise<void> {
		const planRenewsAt = isPro ? new Date(Date.now() + PERIOD_MS) : null;
		await db
			.update(users)
			.set({ plan: isPro ? 'pro' : 'free', planRenewsAt })
			.where(eq(users.id, userId));
		changes.emit(userId);
	}

	app.get('/:userId/:page', { schema: visit }, (request, reply) =>
		reply.type('text/html').send(PAGES[request.params.page]),
	);
	app.post('/:userId/:page', { schema: { ...visit, body } }, async (request, reply) => {
		const { choice } = request.body;
		if (choice === 'refuse') return reply.type('text/html').send(PAGES.refused);
		if (choice !== 'leave') await setPlan(request.params.userId, choice === 'pay');
		return reply.redirect(request.query.back, 303);
	});
	// Answered only when the account next changes.
	app.post('/:userId/next-change', { schema: { params: account } }, ({ params }, reply) => {
		const answer = (): void => void reply.header('access-control-allow-origin', '*').send({});
		changes.once(params.userId, answer);
		reply.raw.on('close', () => changes.off(params.userId, answer));
	});

	return {
		url: await app.listen({ host, port }),
		async close() {
			await app.close();
			await db.$client.end();
		},
	};
}
