import { ApiError, type PushReply } from '@clasp/contract';
import { mapValues, pull } from 'es-toolkit';

import { type AccountApi, type Server, UnreachableError } from '@/ports/server';

import type { Chronicle } from './chronicle';

/** A request and its reply. Neither moves until a step of the history moves it. */
export interface Exchange {
	name: string;
	label: string;
	send(): Promise<unknown>;
	answer(outcome: PromiseSettledResult<unknown>): void;
	/** Set once the server has handled the request. */
	outcome?: PromiseSettledResult<unknown>;
}

export function pushReplyOf({ name, outcome }: Exchange) {
	return name === 'push' && outcome?.status === 'fulfilled' ? (outcome.value as PushReply) : null;
}

/** One device's connection to the server. */
export class Link {
	/** Those that the device is waiting on. */
	readonly open: Exchange[] = [];
	/** Requests that no one waits on any more, and that can still reach the server. */
	readonly strays: Exchange[] = [];
	private sent = 0;

	constructor(
		private readonly owner: string,
		private readonly chronicle: Chronicle,
	) {}

	to(server: Server): Server {
		const hold = (api: object) =>
			mapValues(
				api as Record<string, (...args: unknown[]) => Promise<unknown>>,
				(call, name) =>
					(...args: unknown[]) =>
						this.hold(name, () => call(...args)),
			);
		return {
			auth: server.auth,
			connect: (credentials) => mapValues(server.connect(credentials), hold) as AccountApi,
		};
	}

	private hold(name: string, send: Exchange['send']) {
		return new Promise((resolve, reject) => {
			const answer: Exchange['answer'] = (outcome) =>
				outcome.status === 'fulfilled' ? resolve(outcome.value) : reject(outcome.reason);
			this.open.push({ name, label: `(${name} ${++this.sent})`, send, answer });
		});
	}

	private async handle(exchange: Exchange, event: string) {
		this.chronicle.tell(this.owner, event, exchange.label);
		const [outcome] = await Promise.allSettled([exchange.send()]);
		exchange.outcome = outcome;
		const reply = pushReplyOf(exchange);
		const refusals = [
			...(reply?.conflicts.map(() => 'conflict') ?? []),
			...(reply?.rejected.map(({ code }) => code) ?? []),
		];
		if (outcome.status === 'rejected' && outcome.reason instanceof ApiError) {
			refusals.push(outcome.reason.code);
		}
		for (const code of refusals) this.chronicle.tell('server', `answers ${code}`);
	}

	/** Takes the request to the server or, if it has been there, the reply to the device. */
	async advance(exchange: Exchange) {
		if (!exchange.outcome) return this.handle(exchange, 'request arrives');
		this.chronicle.tell(this.owner, 'reply arrives', exchange.label);
		pull(this.open, [exchange]);
		exchange.answer(exchange.outcome);
	}

	drop(exchange: Exchange, event = exchange.outcome ? 'reply is lost' : 'request is lost') {
		this.chronicle.tell(this.owner, event, exchange.label);
		if (pushReplyOf(exchange)?.accepted.length)
			this.chronicle.count('reply is lost after a write');
		pull(this.open, [exchange]);
		exchange.answer({ status: 'rejected', reason: new UnreachableError() });
	}

	timeOut(exchange: Exchange) {
		if (exchange.outcome || !['push', 'upload'].includes(exchange.name))
			return this.drop(exchange);
		this.strays.push(exchange);
		this.drop(exchange, 'request times out on its way');
	}

	repeat(exchange: Exchange) {
		this.chronicle.tell(this.owner, 'request is duplicated', exchange.label);
		this.strays.push({ ...exchange });
	}

	async land(stray: Exchange) {
		pull(this.strays, [stray]);
		await this.handle(stray, 'request arrives late');
		if (pushReplyOf(stray)?.accepted.length)
			this.chronicle.count('request arrives late and writes');
	}
}
