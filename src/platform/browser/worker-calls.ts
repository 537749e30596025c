export interface WorkerCalls {
	/** Settles as `call` does, or rejects once the worker has failed or been stopped. */
	watch<Result>(call: Promise<Result>): Promise<Result>;
	isRunning(): boolean;
	stop(): void;
}

/** A call to a worker that is gone never settles, which would leave a save hanging unnoticed. */
export function superviseWorker(worker: Worker): WorkerCalls {
	const waiting = new Set<(error: Error) => void>();
	let failure: Error | null = null;

	function end(reason: string): void {
		failure ??= new Error(reason);
		worker.terminate();
		for (const reject of waiting) reject(failure);
		waiting.clear();
	}
	worker.addEventListener('error', (event) => end(event.message || 'The worker did not load'));

	return {
		watch: (call) =>
			new Promise((resolve, reject) => {
				if (failure) throw failure;
				waiting.add(reject);
				void call.then(resolve, reject).finally(() => waiting.delete(reject));
			}),
		isRunning: () => failure === null,
		stop: () => end('The worker was stopped'),
	};
}
