import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { addTags } from '@/services/tags/add-tags';
import { suggestTags } from '@/services/tags/suggest-tags';

import { beginStory } from '../support/story';

test.each([
	['  Road   Trip ', ['road trip']],
	['#Sea #sun', ['sea', 'sun']],
	['sea, SEA,,sun\nsand、海', ['sea', 'sun', 'sand', '海']],
	['cafe\u0301, CAFÉ', ['café']],
	['c#', ['c#']],
	['🌊'.repeat(30), ['🌊'.repeat(30)]],
	[' # ', []],
])('typing %j adds %j', (typed, tags) => {
	expect(addTags([], typed)).toEqual({ tags, leftOver: '', error: null });
});

test('a tag that is too long or one too many is handed back with the reason', () => {
	const long = 'x'.repeat(31);
	expect(addTags([], `${long}, ok`)).toEqual({
		tags: ['ok'],
		leftOver: long,
		error: 'A tag can have up to 30 characters',
	});
	expect(addTags(range(19).map(String), 'fits, extra')).toMatchObject({
		leftOver: 'extra',
		error: 'Maximum 20 tags per entry',
	});
});

test('suggestions start with what was typed, then go by use, and skip what the entry has', async () => {
	const { a, journalId } = await beginStory();
	await a.write(journalId, 'one', { tags: ['overseas', 'season', 'sea', 'seal', 'work'] });
	await a.write(journalId, 'two', { tags: ['overseas', 'season'] });
	expect(await suggestTags(a.account, '#Sea', ['seal'])).toEqual(['season', 'sea', 'overseas']);
});
