import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatNumber } from '@/components/ui/wording';
import { useAccountQuery } from '@/hooks/use-account-query';
import { measureConversionDownload } from '@/services/photos/conversion-download';

const MEGABYTE = 1_000_000;

export function DownloadNotice({ journalId }: { readonly journalId: string }): ReactNode {
	const { data: bytes } = useAccountQuery<number>(['conversion-download', journalId], (account) =>
		measureConversionDownload(account, journalId),
	);
	if (!bytes) return null;
	return (
		<Notice
			icon={CloudDownload}
			message={`This downloads about ${formatNumber(Math.ceil(bytes / MEGABYTE))} MB of photos, and uploads every photo again.`}
		/>
	);
}
