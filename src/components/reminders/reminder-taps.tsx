import { noop } from 'es-toolkit';
import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { entryPath } from '@/hooks/paths';
import { useAccount } from '@/hooks/use-account';
import { useIsAppLocked } from '@/hooks/use-locks';
import { useShowToast } from '@/hooks/use-toast';
import { newEntryId } from '@/services/entries/drafts';
import { describeError } from '@/services/errors';
import { findLastUsedJournal, noteJournalUsed } from '@/services/journals/last-used';

/** Answers a tap on a reminder with a new entry in the last used journal. It draws nothing. */
export function ReminderTaps(): null {
	const account = useAccount();
	const showToast = useShowToast();

	const { journalId } = useGlobalSearchParams<{ journalId?: string }>();
	useEffect(() => {
		if (journalId) noteJournalUsed(account, journalId).catch(noop);
	}, [account, journalId]);

	// A tap can come before the return that brings up the PIN. A locked journal asks for itself.
	const hasTap = useStore(account.notifier.state, (state) => state.hasTap);
	const isInSight = useStore(account.presence.phase) === 'active';
	const canOpen = !useIsAppLocked() && isInSight && hasTap;
	useEffect(() => {
		if (!canOpen || !account.notifier.takeTap()) return;
		findLastUsedJournal(account).then(
			(journal) => {
				if (journal)
					router.push(entryPath({ journalId: journal.id, entryId: newEntryId(account) }));
				else router.navigate('/journals/new');
			},
			(error: unknown) => showToast({ message: describeError(error) }),
		);
	}, [canOpen, account, showToast]);

	return null;
}
