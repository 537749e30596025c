import { useStore } from 'zustand';

import { listUploadStates, type UploadState } from '@/services/photos/upload-state';

import { useAccount } from './use-account';
import { useAccountQuery } from './use-account-query';

/** All the photos in sight share one query. */
export function useUploadState(photoId: string): UploadState {
	const uploadingId = useStore(useAccount().photos.status, (status) => status.uploadingId);
	const { data } = useAccountQuery(['upload-states', uploadingId], listUploadStates, {
		keepsPrevious: true,
	});
	return data?.[photoId] ?? 'uploaded';
}
