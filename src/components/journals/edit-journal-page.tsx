import { pick, pickBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { Page } from '@/components/layout/page';
import { ConversionNotice } from '@/components/protection/conversion-notice';
import { PROTECTIONS } from '@/components/protection/protection-wording';
import { Unloaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { journalPath } from '@/hooks/paths';
import { useAccount } from '@/hooks/use-account';
import { useCoverPhoto } from '@/hooks/use-cover-photo';
import { useJournal } from '@/hooks/use-journal';
import type { JournalForm } from '@/services/journals/journal-form';
import { type Journal, amendJournal } from '@/services/journals/journals';

import { DeleteJournalDialog } from './delete-journal-dialog';
import { JournalFormPage } from './journal-form-page';

function EditJournal({ journal }: { readonly journal: Journal }): ReactNode {
	const account = useAccount();
	const router = useRouter();
	const protection = PROTECTIONS[journal.protection];
	const coverPhoto = useCoverPhoto(journal);
	const [initial] = useState(pick(journal, ['title', 'coverPreset']));
	const [isDeleting, setIsDeleting] = useState(false);

	function save(form: JournalForm): Promise<void> {
		const changes = pickBy(form, (value, name) => value !== initial[name]);
		return amendJournal(account, journal.id, changes).then(() => coverPhoto.save(journal.id));
	}

	return (
		<JournalFormPage
			heading="Edit journal"
			parent={journalPath(journal.id)}
			initial={initial}
			coverPhoto={coverPhoto}
			save={save}
			canDiscard={isDeleting}
		>
			<ConversionNotice journalId={journal.id} />
			<RowGroup>
				<Row
					icon={protection.icon}
					label="Protection"
					value={protection.label}
					hasChevron
					onPress={() => router.navigate(`${journalPath(journal.id)}/protection`)}
				/>
				<Row
					icon={Trash}
					tone="danger"
					label="Delete journal"
					onPress={() => setIsDeleting(true)}
				/>
			</RowGroup>
			{isDeleting && (
				<DeleteJournalDialog journal={journal} onClose={() => setIsDeleting(false)} />
			)}
		</JournalFormPage>
	);
}

export function EditJournalPage({ journalId }: { readonly journalId: string }): ReactNode {
	const journal = useJournal(journalId);
	if (journal.data) return <EditJournal journal={journal.data} />;
	return (
		<Page parent="/journals">
			<Unloaded from={journal} />
		</Page>
	);
}
