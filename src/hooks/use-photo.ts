import { useEffect, useEffectEvent, useState } from 'react';

import { type PhotoRequest, type PhotoSight, watchPhoto } from '@/services/photos/watch-photo';

import { useAccount } from './use-account';

/** A photo's address for as long as the component shows it. */
export function usePhoto(request: PhotoRequest): PhotoSight {
	const account = useAccount();
	const key = `${request.photo.id}/${request.size}`;
	const [seen, setSeen] = useState<{ key: string; sight: PhotoSight }>();
	// Each read of a list makes new objects for the same photos.
	const watch = useEffectEvent(() =>
		watchPhoto(account, request, (sight) => setSeen({ key, sight })),
	);
	useEffect(() => watch(), [account, key, request.photo.remoteKey]);
	// A recycled row may come back to this photo after its address has been released.
	if (seen && seen.key !== key) setSeen(undefined);
	return seen?.sight ?? {};
}
