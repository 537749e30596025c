import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { ApiError, ERROR_STATUS } from '@clasp/contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RateLimitError } from '../auth/rate-limits';
import { isOutage } from '../db/outage';

function tooLarge(): ApiError {
	return new ApiError('too_large', 'The request is too large');
}

function toApiError(error: FastifyError): ApiError {
	const { validation: [issue] = [], statusCode = 500, message } = error;
	if (error instanceof ApiError) return error;
	if (issue) {
		const isTooMany = issue.keyword === 'too_big' && issue.params.origin === 'array';
		// Other kinds of message may be worded for the writer, so they go as they are.
		const field = issue.keyword === 'invalid_type' && issue.instancePath.slice(1);
		const reason = [field, issue.message].filter(Boolean).join(': ');
		return new ApiError(isTooMany ? 'too_large' : 'invalid_request', reason);
	}
	if (statusCode === 413 || statusCode === 414) return tooLarge();
	if (statusCode < 500) return new ApiError('invalid_request', message);
	if (isOutage(error)) {
		return new ApiError('unavailable', 'The server is unavailable. Try again in a moment.');
	}
	return new ApiError('internal', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
	const { code, message } = toApiError(error);
	const status = ERROR_STATUS[code];
	if (status >= 500) request.log.error({ err: error }, 'request failed');
	if (status === 401) reply.header('www-authenticate', 'Bearer');
	if (error instanceof RateLimitError) reply.header('retry-after', error.waitSeconds);
	reply.code(status).header('cache-control', 'no-store').send({ code, message });
}

function whyUnreadable({ code }: ConnectionError): ApiError {
	if (code === 'HPE_HEADER_OVERFLOW') return tooLarge();
	if (code === 'ERR_HTTP_REQUEST_TIMEOUT') {
		return new ApiError('unavailable', 'The request took too long to arrive. Try again.');
	}
	return new ApiError('invalid_request', 'The request isn’t valid HTTP');
}

/** What Node can't read as HTTP never becomes a request, so there is only the socket to answer on. */
export function refuseUnreadable(error: ConnectionError, socket: Socket): void {
	const { code, message } = whyUnreadable(error);
	const status = ERROR_STATUS[code];
	const body = JSON.stringify({ code, message });
	const head = [
		`HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
		'content-type: application/json',
		`content-length: ${Buffer.byteLength(body)}`,
		'cache-control: no-store',
		'connection: close',
	];
	if (socket.writable) socket.write([...head, '', body].join('\r\n'));
	socket.destroy();
}

export function notFound(): never {
	throw new ApiError('not_found', 'There is nothing at this address');
}
