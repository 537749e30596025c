import { WEB_APP_DIR } from './paths';
import { readSettings } from './settings';
import { startServer } from './start';

const SHUTDOWN_MS = 25_000;

async function serve(): Promise<void> {
	const server = await startServer(readSettings(process.env), {
		webRoot: WEB_APP_DIR,
		logger: true,
	});
	await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
	setTimeout(() => process.exit(1), SHUTDOWN_MS).unref();
	await server.close();
}

serve().catch((error: unknown) => {
	process.stderr.write(`${error instanceof Error ? error.message : String(error)}\n`);
	process.exitCode = 1;
});
