import { randomUUID } from 'node:crypto';
import {
	existsSync,
	mkdirSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	renameSync,
	rmSync,
	statSync,
	writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const documentsPath = mkdtempSync(join(tmpdir(), 'clasp-phone-'));
const cachePath = join(documentsPath, 'cache');

/** Android writes as much as there is room for, and says nothing of the rest. */
export const disk = { freeBytes: Infinity };

export function writeToCache(folder: string, picture: Uint8Array) {
	mkdirSync(join(cachePath, folder), { recursive: true });
	const path = join(cachePath, folder, `${randomUUID()}.jpg`);
	writeFileSync(path, picture);
	return pathToFileURL(path).href;
}

export const cachedPictures = () =>
	readdirSync(cachePath, { recursive: true, encoding: 'utf8' }).filter((path) =>
		path.endsWith('.jpg'),
	);

class FileSystemFile {
	readonly uri;

	constructor(uri: string) {
		this.uri = uri;
	}

	protected get path() {
		return fileURLToPath(this.uri);
	}

	get exists() {
		return existsSync(this.path);
	}

	get size() {
		return statSync(this.path).size;
	}

	validatePath() {}

	create() {
		writeFileSync(this.path, '');
	}

	write(bytes: Uint8Array) {
		writeFileSync(this.path, bytes.subarray(0, disk.freeBytes));
	}

	async bytes() {
		return new Uint8Array(readFileSync(this.path));
	}

	rename(name: string) {
		renameSync(this.path, join(dirname(this.path), name));
	}

	delete() {
		rmSync(this.path, { recursive: true });
	}
}

class FileSystemDirectory extends FileSystemFile {
	override create() {
		mkdirSync(this.path, { recursive: true });
	}

	listAsRecords() {
		return readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
			isDirectory: entry.isDirectory(),
			uri: pathToFileURL(join(this.path, entry.name)).href,
		}));
	}
}

/** On the real disk, unlike Expo's own mock, so that it sees the files that SQLite writes. */
export const FileSystem = {
	documentDirectory: `${pathToFileURL(documentsPath).href}/`,
	cacheDirectory: `${pathToFileURL(cachePath).href}/`,
	FileSystemFile,
	FileSystemDirectory,
};
