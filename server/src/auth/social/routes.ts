import {
	ApiError,
	type SocialError,
	socialSignInSchema,
	type SocialStart,
	socialStartSchema,
} from '@clasp/contract';
import type { FastifyRequest } from 'fastify';
import { AuthorizationResponseError } from 'openid-client';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { createSignInLimits } from '../rate-limits';
import { issueSocialCode, redeemSocialCode } from './one-time-codes';
import { createProvider, type Provider } from './provider';
import { beginVisit, checksFor, endVisit } from './visits';

const CALLBACK_PATH = '/auth/social/callback';
const PHONE_RETURN_URL = 'clasp://sign-in';
const START = { schema: { querystring: socialStartSchema } };
const CALLBACK = { schema: { querystring: z.object({ state: z.string().default('') }) } };

function webReturnUrl(origin: string): string {
	return new URL('/sign-in', origin).href;
}

function backTo(
	{ redirect_uri, state }: SocialStart,
	outcome: { code: string } | { error: SocialError },
): string {
	return `${redirect_uri}?${new URLSearchParams({ ...outcome, state }).toString()}`;
}

/** The writer is looking at a browser, so a failure goes back to the app to be put into words. */
function backAfterFailure({ log }: FastifyRequest, app: SocialStart, err: unknown): string {
	if (err instanceof AuthorizationResponseError && err.error === 'access_denied') {
		return backTo(app, { error: 'access_denied' });
	}
	log.warn({ err }, 'social sign-in failed');
	return backTo(app, { error: 'server_error' });
}

export function addSocialRoutes(
	api: Api,
	context: Context,
	webOrigins: readonly string[] = [],
): void {
	const { PUBLIC_URL, OPENID_PROVIDERS } = context.settings;
	const callbackUrl = new URL(CALLBACK_PATH, PUBLIC_URL).href;
	const returnUrls = [PHONE_RETURN_URL, ...[PUBLIC_URL, ...webOrigins].map(webReturnUrl)];
	const providers = new Map(
		OPENID_PROVIDERS.map((settings) => [settings.name, createProvider(settings, callbackUrl)]),
	);

	function providerFor({ provider: name }: SocialStart): Provider {
		const provider = providers.get(name);
		if (!provider) throw new ApiError('not_found', 'This server has no such provider');
		return provider;
	}

	async function leaveForProvider(app: SocialStart, ip: string): Promise<string> {
		const provider = providerFor(app);
		await createSignInLimits(context).visits.spend({ ip });
		return provider.authorizationUrl(checksFor(context, await beginVisit(context, app)));
	}

	async function returnWithCode(app: SocialStart, query: string, state: string): Promise<string> {
		const identity = await providerFor(app).identify(query, checksFor(context, state));
		const code = await issueSocialCode(context, identity, app.code_challenge);
		return backTo(app, code === null ? { error: 'email_unverified' } : { code });
	}

	api.get('/auth/social/providers', () => ({ providers: [...providers.keys()] }));

	api.get('/auth/social/start', START, async (request, reply) => {
		const app = request.query;
		if (!returnUrls.includes(app.redirect_uri)) {
			throw new ApiError(
				'invalid_request',
				`To sign in this way, open Clasp at ${PUBLIC_URL}`,
			);
		}
		const next = await leaveForProvider(app, request.ip).catch((error: unknown) =>
			backAfterFailure(request, app, error),
		);
		return reply.redirect(next);
	});

	api.get(CALLBACK_PATH, CALLBACK, async (request, reply) => {
		const { state } = request.query;
		const app = await endVisit(context, state);
		if (!app) return reply.redirect(`${webReturnUrl(PUBLIC_URL)}?error=server_error`);
		const { search } = new URL(request.url, callbackUrl);
		const next = await returnWithCode(app, search, state).catch((error: unknown) =>
			backAfterFailure(request, app, error),
		);
		return reply.redirect(next);
	});

	api.post('/auth/social', { schema: { body: socialSignInSchema } }, (request) =>
		redeemSocialCode(context, request.body),
	);
}
