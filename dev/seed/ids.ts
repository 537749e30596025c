import { createHash } from 'node:crypto';

/** The same name always gives the same UUID, so that seeding twice adds nothing twice. */
export function idFor(name: string): string {
	const digest = createHash('sha256').update(name).digest('hex');
	return digest.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
