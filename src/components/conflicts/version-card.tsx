import { format } from 'date-fns/format';
import { difference } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TagChips } from '@/components/entries/tag-chips';
import { UNREADABLE } from '@/components/protection/unreadable-wording';
import { Icon } from '@/components/ui/icon';
import { MarkedText } from '@/components/ui/marked-text';
import { Text } from '@/components/ui/text';
import { formatInstant } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';
import type { ConflictSide } from '@/services/conflicts/conflicts';
import { wallClockOf } from '@/services/entries/entry-date';
import type { EntryFields } from '@/services/entries/entry-fields';
import type { Run } from '@/services/text';

import { VersionPhotos } from './version-photos';

const DELETION = { icon: Trash, title: 'Keeping this side deletes the entry.' };

interface Props {
	readonly journalId: string;
	readonly name: string;
	readonly side: ConflictSide;
	readonly rival: ConflictSide;
	readonly title: readonly Run[];
	readonly body: readonly Run[];
}

function dateOf(fields: EntryFields): string {
	return format(wallClockOf(fields), 'd MMM yyyy, HH:mm');
}

export function VersionCard({
	journalId,
	name,
	side: { fields, unreadable, changedAt },
	rival,
	title,
	body,
}: Props): ReactNode {
	const { clock } = useAccount().ports;
	const absent = unreadable ? UNREADABLE[unreadable] : DELETION;
	return (
		<View
			role="group"
			aria-label={name}
			className="grow basis-[8rem] rounded-card bg-surface px-2.5 shadow-surface xs:px-3 md:px-6"
		>
			<View className="border-b border-border py-3 md:py-4">
				<Text role="heading" aria-level={2} variant="label">
					{name}
				</Text>
				<Text
					variant="caption"
					tone="muted"
				>{`${fields || unreadable ? 'Edited' : 'Deleted'} ${formatInstant(Date.parse(changedAt), clock.now())}`}</Text>
			</View>
			{fields ? (
				<View className="gap-2 pt-3 pb-4 md:gap-3 md:pt-4 md:pb-6">
					<MarkedText
						variant="caption"
						runs={[
							{
								text: dateOf(fields),
								isMarked: dateOf(fields) !== dateOf(rival.fields ?? fields),
							},
						]}
					/>
					<MarkedText
						selectable
						variant="heading"
						runs={title}
						className="text-lg leading-snug md:text-xl"
					/>
					<MarkedText
						selectable
						variant="excerpt"
						runs={body}
						className="text-[0.8125rem] leading-[1.375rem] md:text-base md:leading-[1.75rem]"
					/>
					<TagChips
						tags={fields.tags}
						marked={difference(fields.tags, (rival.fields ?? fields).tags)}
					/>
					<VersionPhotos
						journalId={journalId}
						photos={fields.photos}
						rivals={(rival.fields ?? fields).photos}
					/>
				</View>
			) : (
				<View className="items-center gap-2 py-10">
					<Icon as={absent.icon} size={32} tone="muted" />
					<Text variant="detail" tone="muted" className="text-center">
						{absent.title}
					</Text>
				</View>
			)}
		</View>
	);
}
