import {
	type FastifyLoggerOptions,
	type FastifyReply,
	type FastifyRequest,
	type FastifyServerOptions,
	LogController,
} from 'fastify';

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

/** Logs a request once, after its reply has left, so that no reply waits for the log. */
export class OneLineLog extends LogController {
	override incomingRequest(): void {}

	override requestCompleted(error: Error | null, req: FastifyRequest, res: FastifyReply): void {
		const fields = { req, res, responseTime: res.elapsedTime };
		if (error) res.log.error({ ...fields, err: error }, 'request errored');
		else res.log.info(fields, 'request completed');
	}
}
