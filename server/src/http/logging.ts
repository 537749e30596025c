import type { FastifyLoggerOptions, FastifyServerOptions } from 'fastify';

export type LoggerOption = boolean | Pick<FastifyLoggerOptions, 'level' | 'stream'>;

interface LoggedError {
	[field: string]: unknown;
	type: string;
	message: string;
	stack: string;
}

/** Messages and fields can quote query parameters or a recipient, so only the code is logged. */
function describeError(error: unknown): LoggedError {
	if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
	const frames = (error.stack ?? '').replace(error.message, '').match(/^ {4}at .*$/gm);
	return {
		type: error.constructor.name,
		message: 'code' in error ? String(error.code) : '',
		stack: frames?.join('\n') ?? '',
		cause: error.cause === undefined ? undefined : describeError(error.cause),
	};
}

/** A request is logged by its route's pattern, with no URL, header, body or client address. */
export function loggerOptions(option: LoggerOption = false): FastifyServerOptions['logger'] {
	if (!option) return false;
	return {
		...(option === true ? {} : option),
		serializers: {
			req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
			err: describeError,
		},
	};
}
