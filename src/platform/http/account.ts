import { accountNewsSchema } from '@clasp/contract';

import type { ManagementApi, ResetApi } from '@/ports/server';

import { acknowledgementSchema as done } from './reply';
import type { Send } from './send';

export function createManagementApi(send: Send): ManagementApi {
	return {
		news: () => send({ method: 'GET', url: '/account/news' }, accountNewsSchema),
		signOutOthers: () => send({ method: 'DELETE', url: '/account/other-devices' }, done),
		deleteAccount: (confirm) =>
			send({ method: 'DELETE', url: '/account', data: { confirm } }, done),
	};
}

export function createResetApi(send: Send): ResetApi {
	const url = '/account/resets';
	return {
		sendCode: (lock) => send({ method: 'POST', url: `${url}/code`, data: lock }, done),
		start: (lock, code) => send({ method: 'POST', url, data: { ...lock, code } }, done),
		cancel: (id) => send({ method: 'DELETE', url: `${url}/${id}` }, done),
		confirm: (id) => send({ method: 'POST', url: `${url}/${id}/confirm`, data: {} }, done),
	};
}
