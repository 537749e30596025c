import { format } from 'date-fns/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import type { OpenDraft } from '@/services/entries/drafts';
import { momentAt, wallClockOf } from '@/services/entries/entry-date';

import { DateForm } from './date-form';

export function DateLine({ draft }: { readonly draft: OpenDraft }): ReactNode {
	const { clock } = useAccount().ports;
	const entryDate = useStore(draft.state, (state) => state.fields.entryDate);
	const utcOffsetMinutes = useStore(draft.state, (state) => state.fields.utcOffsetMinutes);
	const [isOpen, setIsOpen] = useState(false);
	const wallClock = wallClockOf({ entryDate, utcOffsetMinutes });
	const words = format(wallClock, 'EEEE d MMMM yyyy, HH:mm');

	function open(): void {
		Keyboard.dismiss();
		setIsOpen(true);
	}
	function close(): void {
		setIsOpen(false);
	}

	return (
		<>
			<Pressable
				role="button"
				aria-label={`Entry date: ${words}`}
				onPress={open}
				className="-ml-2 min-h-11 max-w-full flex-row items-center gap-1.5 self-start rounded-lg pl-2 hover:opacity-75 active:opacity-50 web:-outline-offset-2"
			>
				<Text variant="detail" tone="muted" className="shrink">
					{words}
				</Text>
				<Icon as={ChevronDown} size={16} tone="muted" />
			</Pressable>
			{isOpen && (
				<Sheet title="Date and time" onClose={close}>
					<DateForm
						wallClock={wallClock}
						onChange={(picked) => draft.edit(momentAt(clock, picked))}
						onDone={close}
					/>
				</Sheet>
			)}
		</>
	);
}
