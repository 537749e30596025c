import type { Photo } from '@clasp/contract';

import type { Account } from '@/services/account/account';
import type { EntryAddress } from '@/services/entries/read-entry';
import { readPhoto } from '@/services/photos/read-photo';
import { storePhoto } from '@/services/photos/store-photo';

import type { Device } from './device';

/** The first bytes of every JFIF file, one character for each. */
export const JPEG_START = '\xff\xd8\xff\xe0\x00\x10JFIF\x00';
const JPEG_END = '\xff\xd9';

const jpegOf = (text: string) =>
	new Uint8Array(Buffer.from(JPEG_START + text + JPEG_END, 'latin1'));

/** Only a JPEG's ends matter beneath the screens, so a name stands where the picture would. */
export function pictureOf(name: string) {
	return { jpeg: jpegOf(name), thumbnail: jpegOf(`small ${name}`), width: 1536, height: 2048 };
}

export function addPhoto({ account }: Device, journalId: string, name: string) {
	return storePhoto(account, journalId, pictureOf(name));
}

export async function look(
	{ account }: Device,
	journalId: string,
	photo: Photo,
	size: 'full' | 'thumbnail' = 'full',
) {
	const bytes = await readPhoto(account, journalId, photo, size);
	return Buffer.from(bytes).toString('latin1').slice(JPEG_START.length, -JPEG_END.length);
}

export async function writeWithPhoto(device: Device, journalId: string, name: string) {
	const photo = await addPhoto(device, journalId, name);
	return { photo, ...(await device.write(journalId, name, { photos: [photo] })) };
}

/** The names of an entry's photos, each opened in both sizes. */
export async function photosIn(device: Device, address: EntryAddress) {
	const names: string[] = [];
	for (const photo of (await device.read(address)).photos) {
		const name = await look(device, address.journalId, photo);
		const small = await look(device, address.journalId, photo, 'thumbnail');
		if (small !== `small ${name}`) throw new Error(`${name} has the thumbnail “${small}”`);
		names.push(name);
	}
	return names;
}

/** For each device in turn: a sync, the photos' round after it, and both again for what that changed. */
export async function syncPhotos(...devices: Device[]) {
	for (const { account } of devices.flatMap((device) => [device, device])) {
		await account.sync.now();
		await account.photos.now();
	}
}

/** What lies beneath the device's key. */
export async function openedFiles({ files }: Account) {
	return Promise.all(
		(await files.list()).map(async (name) => Buffer.from(await files.read(name))),
	);
}

export function countJpegs(files: Iterable<Buffer>) {
	return [...files].filter((bytes) => bytes.includes(JPEG_START, 0, 'latin1')).length;
}
