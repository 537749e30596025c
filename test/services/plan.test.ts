import { differenceInHours } from 'date-fns';
import { expect, onTestFinished, test } from 'vitest';

import { amendJournal } from '@/services/journals/journals';
import { knownPlan, refreshPlan } from '@/services/plan/plan';

import { startShop } from '../../dev/billing/shop';
import { startRealServer } from '../support/real-server';
import { beginStory, syncInTurn } from '../support/story';

const FREE = { plan: 'free', planRenewsAt: null };
const BACK = 'clasp://settings/plan';

test('only paying gives Pro, which reaches other devices and leaves its cover behind', async () => {
	const server = await startRealServer();
	onTestFinished(server.close);
	const shop = await startShop({ ...server, host: '127.0.0.1', port: 0, webOrigins: [] });
	onTestFinished(shop.close);
	const { a, b, journalId } = await beginStory(server);
	const choose = (choice, back = BACK) =>
		fetch(`${shop.url}/${a.account.user.id}/checkout?back=${back}`, {
			method: 'POST',
			body: new URLSearchParams({ choice }),
			redirect: 'manual',
		});

	expect(await (await choose('refuse')).text()).toContain('The card was refused');
	expect((await choose('leave')).headers.get('location')).toBe(BACK);
	expect((await choose('pay', 'another-app://plan')).status).toBe(400);
	expect(await refreshPlan(a.account)).toEqual(FREE);

	await choose('pay');
	const pro = await refreshPlan(b.account);
	expect(pro.plan).toBe('pro');
	expect(differenceInHours(pro.planRenewsAt, Date.now(), { roundingMethod: 'round' })).toBe(720);
	b.hardware.setOnline(false);
	await b.relaunch();
	expect(await knownPlan(b.account)).toEqual(pro);
	b.hardware.setOnline(true);

	await amendJournal(a.account, journalId, { coverPreset: 15 });
	await choose('end');
	await syncInTurn(a, b);
	expect(await refreshPlan(b.account)).toEqual(FREE);
	expect(await b.journals()).toMatchObject([{ coverPreset: 15 }]);
});
