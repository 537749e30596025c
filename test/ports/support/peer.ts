import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

interface Reply {
	status?: number;
	headers?: Record<string, string>;
	body?: string | Uint8Array;
	/** The connection drops after the body. */
	breaksOff?: boolean;
}

export type Peer = ReturnType<typeof createPeer>;

/** Takes the server's place: it keeps each request, and answers as it was told to. */
export function createPeer() {
	let replies: Reply[] = [{ status: 404 }];
	let requests = [];

	const listener: RequestListener = async (request, response) => {
		const { method, url, headers } = request;
		requests.push({ method, url, headers, body: new Uint8Array(await buffer(request)) });
		const reply = replies[requests.length - 1] ?? replies.at(-1);
		response.writeHead(reply.status ?? 200, reply.headers);
		if (reply.breaksOff) response.write(reply.body, () => response.destroy());
		else response.end(reply.body);
	};

	const controls = {
		/** In turn, and then with the last again. */
		async answer(...next: Reply[]) {
			replies = next;
			requests = [];
		},
		requests: async () => requests,
	};
	return { listener, controls };
}

export async function serve(listener?: RequestListener) {
	const server = createServer(listener);
	await once(server.listen(0, '127.0.0.1'), 'listening');
	return {
		server,
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		close: () => server.close().closeAllConnections(),
	};
}
