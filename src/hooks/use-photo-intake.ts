import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { EntryAddress } from '@/services/entries/read-entry';
import type { IntakeReport } from '@/services/photo-intake/photo-intake';

import { entryPath } from './paths';
import { useAccount } from './use-account';
import { useShowToast } from './use-toast';

export function useIntakeReport({ entryId }: EntryAddress): IntakeReport | undefined {
	return useStore(useAccount().intake.reports, (reports) => reports[entryId]);
}

/** Adds what is pasted or dropped while this screen is in sight. True while files hover over it. */
export function useOfferedPhotos({ journalId, entryId }: EntryAddress): boolean {
	const { ports, intake } = useAccount();
	const isFocused = useIsFocused();
	const [isHovering, setIsHovering] = useState(false);
	useEffect(() => {
		if (!isFocused) return undefined;
		return ports.images.onOffer({
			onFiles: (files) => void intake.add({ journalId, entryId }, files),
			onHover: setIsHovering,
		});
	}, [ports, intake, isFocused, journalId, entryId]);
	return isHovering;
}

/** Tells of photos that failed, or were recovered, while their entry was out of sight. */
export function useIntakeNews(): void {
	const reports = useStore(useAccount().intake.reports);
	const pathname = usePathname();
	const showToast = useShowToast();
	const [told] = useState(() => new WeakSet<IntakeReport>());
	useEffect(() => {
		for (const report of Object.values(reports)) {
			const hasFailed = report.problems.length > 0;
			if (report.done < report.total || told.has(report)) continue;
			told.add(report);
			if (pathname === entryPath(report) || !(hasFailed || report.isRecovered)) continue;
			showToast({
				message: hasFailed ? 'Not every photo was added' : 'Your photo is in its entry',
				action: { label: 'Open', onPress: () => router.push(entryPath(report)) },
			});
		}
	}, [reports, pathname, showToast, told]);
}
