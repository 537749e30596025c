import type { ReactNode } from 'react';

import { PrivateImage } from '@/components/photos/private-image';
import { usePhoto } from '@/hooks/use-photo';
import type { Journal } from '@/services/journals/journals';
import type { PhotoRequest } from '@/services/photos/watch-photo';

function Layer(request: PhotoRequest): ReactNode {
	return <PrivateImage uri={usePhoto(request).uri} />;
}

interface Props {
	readonly journal: Journal;
	/** Lays the full photo over its thumbnail. */
	readonly isSharp?: boolean;
}

/** Goes inside a `BookCover`, whose preset shows for as long as the photo can't. */
export function CoverPicture({ journal: { id, coverPhoto }, isSharp = false }: Props): ReactNode {
	if (!coverPhoto) return null;
	return (
		<>
			<Layer journalId={id} photo={coverPhoto} size="thumbnail" />
			{isSharp && <Layer journalId={id} photo={coverPhoto} size="full" />}
		</>
	);
}
