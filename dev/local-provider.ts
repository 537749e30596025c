import type { IncomingMessage } from 'node:http';

import type { ProviderSettings } from '@clasp/server/auth/social/provider-settings';
import { escape } from 'es-toolkit';
import {
	Events,
	HttpServer,
	type MutableRedirectUri,
	type MutableToken,
	OAuth2Issuer,
	OAuth2Service,
	type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

const HOST = '127.0.0.1';

export interface LocalProvider {
	readonly settings: ProviderSettings;
	readonly service: OAuth2Service;
	close(): Promise<void>;
}

function urlOf(request: IncomingMessage): URL {
	return new URL(request.url ?? '/', `http://${HOST}`);
}

function signInPage(query: URLSearchParams): string {
	const carried = [...query].map(
		([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(value)}">`,
	);
	return `<!doctype html>
		<html lang="en">
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width">
		<link rel="icon" href="data:,">
		<title>Test provider</title>
		<form style="display: grid; gap: 1em; max-width: 20em; margin: 4em auto; font-family: sans-serif">
			<h1>Test provider</h1>
			${carried.join('')}
			<label>Address <input name="email" type="email" required autofocus></label>
			<label><input name="verified" type="checkbox" checked> Verified</label>
			<button name="answer" value="allow">Allow</button>
			<button name="answer" value="deny" formnovalidate>Deny</button>
		</form>`;
}

/** Makes each ID token say what was entered on the page that its code came from. */
function followAnswers(service: OAuth2Service): void {
	const claimsByCode = new Map<unknown, object>();
	service.on(
		Events.BeforeAuthorizeRedirect,
		({ url }: MutableRedirectUri, request: IncomingMessage) => {
			const form = urlOf(request).searchParams;
			const email = form.get('email');
			const claims = { sub: email, email, email_verified: form.has('verified') };
			claimsByCode.set(url.searchParams.get('code'), claims);
			if (form.get('answer') === 'allow') return;
			url.searchParams.delete('code');
			url.searchParams.set('error', 'access_denied');
		},
	);
	service.on(
		Events.BeforeTokenSigning,
		(token: MutableToken, request: TokenRequestIncomingMessage) => {
			Object.assign(token.payload, claimsByCode.get(request.body.code));
		},
	);
}

/** An OpenID provider that vouches for any address, and so listens only on loopback. */
export async function startLocalProvider(port = 0): Promise<LocalProvider> {
	const issuer = new OAuth2Issuer();
	await issuer.keys.generate('RS256');
	const service = new OAuth2Service(issuer);
	followAnswers(service);

	const server = new HttpServer((request, response) => {
		const { pathname, searchParams } = urlOf(request);
		// A browser's idle connection would hold up `close`.
		response.setHeader('connection', 'close');
		if (pathname === '/authorize' && !searchParams.has('answer')) {
			response.setHeader('content-type', 'text/html').end(signInPage(searchParams));
		} else {
			service.requestHandler(request, response);
		}
	});
	await server.start(port, HOST);
	issuer.url = `http://${HOST}:${server.address().port}`;

	return {
		settings: {
			name: 'Test provider',
			issuer: issuer.url,
			clientId: 'clasp',
			clientSecret: 'unchecked',
		},
		service,
		close: () => server.stop(),
	};
}
