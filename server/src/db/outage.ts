import { DatabaseError } from 'pg';

/** SQLSTATEs for a lost connection, a standby, a deadlock, a full disk, a shutdown and bad I/O. */
const PASSING_STATES = /^(08|25006|25P03|28|3D|40|53|55|57|58)/;
/** pg gives its own failures no code. */
const DRIVER_MESSAGES =
	/^(Connection terminated|timeout|Query read timeout|Client .* not queryable)/;

/** Whether PostgreSQL is away or can't work just now, so that the same request may succeed later. */
export function isOutage(error: unknown): boolean {
	if (error instanceof DatabaseError) return PASSING_STATES.test(error.code ?? '');
	if (error instanceof AggregateError) return error.errors.some(isOutage);
	if (!(error instanceof Error)) return false;
	return 'syscall' in error || DRIVER_MESSAGES.test(error.message) || isOutage(error.cause);
}
