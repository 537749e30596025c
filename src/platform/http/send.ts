import axios, { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import { debounce } from 'es-toolkit';
import type { z } from 'zod';

import { UnreachableError } from '@/ports/server';

import { readBinary, readReply, type Reply } from './reply';

/** A page may take minutes on a slow link, so the limit is on silence, not on the whole call. */
const SILENCE_LIMIT_MS = 30_000;

export interface Call extends Pick<
	AxiosRequestConfig<unknown>,
	'method' | 'url' | 'params' | 'data' | 'responseType'
> {
	readonly token?: string;
	readonly contentType?: string;
}

export type Send = <Result>(call: Call, schema: z.ZodType<Result>) => Promise<Result>;

async function exchange(
	client: AxiosInstance,
	{ token, contentType, ...request }: Call,
): Promise<Reply> {
	const controller = new AbortController();
	const postponeAbort = debounce(() => controller.abort(), SILENCE_LIMIT_MS);
	postponeAbort();
	try {
		const { status, data, headers } = await client.request<unknown>({
			...request,
			headers: {
				...(token && { Authorization: `Bearer ${token}` }),
				...(contentType && { 'Content-Type': contentType }),
			},
			signal: controller.signal,
			onUploadProgress: postponeAbort,
			onDownloadProgress: postponeAbort,
		});
		return {
			status,
			data: request.responseType ? readBinary(data, headers['content-type']) : data,
		};
	} catch (error) {
		if (!isAxiosError(error)) throw error;
		// Axios's error holds the whole request, token and writing included: keep only its code.
		throw new UnreachableError('The server did not answer', { cause: error.code });
	} finally {
		postponeAbort.cancel();
	}
}

export function createSend(baseURL: string): Send {
	const client = axios.create({
		baseURL,
		validateStatus: null,
		maxRedirects: 0,
		withXSRFToken: false,
	});
	return async (call, schema) => readReply(await exchange(client, call), schema);
}
