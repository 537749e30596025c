import { LIMITS } from '@clasp/contract';
import { randomInt } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useCoverPhoto } from '@/hooks/use-cover-photo';
import { startJournal } from '@/services/journals/journals';
import { whilePresent } from '@/services/locks/relock';

import { JournalFormPage } from './journal-form-page';

export function NewJournalPage(): ReactNode {
	const account = useAccount();
	const coverPhoto = useCoverPhoto();
	// A shelf has some variety even if the writer never picks a cover.
	const [initial] = useState(() => ({
		title: '',
		coverPreset: randomInt(LIMITS.freeCoverPresets),
	}));
	return (
		<JournalFormPage
			heading="New journal"
			parent="/journals"
			initial={initial}
			coverPhoto={coverPhoto}
			offersProtection
			save={(form, protection) =>
				whilePresent(account, () => startJournal(account, form, protection)).then(
					coverPhoto.save,
				)
			}
		/>
	);
}
