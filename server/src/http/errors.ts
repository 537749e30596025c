import { ApiError, ERROR_STATUS } from '@clasp/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { RateLimitError } from '../auth/rate-limits';
import { isOutage } from '../db/outage';

function toApiError(error: FastifyError): ApiError {
	const { validation: [issue] = [], statusCode = 500, message } = error;
	if (error instanceof ApiError) return error;
	if (issue) {
		const isTooMany = issue.keyword === 'too_big' && issue.params.origin === 'array';
		return new ApiError(isTooMany ? 'too_large' : 'invalid_request', issue.message ?? message);
	}
	if (statusCode === 413) return new ApiError('too_large', 'The request is too large');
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

export function notFound(): never {
	throw new ApiError('not_found', 'There is nothing at this address');
}
