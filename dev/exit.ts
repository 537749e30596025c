/** Ends a command over something that its user can put right, without a stack trace. */
export function exitWith(advice: string): never {
	console.error(advice);
	process.exit(1);
}
