import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Progress } from '@/components/ui/progress';
import { useAccount } from '@/hooks/use-account';
import { useIntakeReport } from '@/hooks/use-photo-intake';
import { useShowToast } from '@/hooks/use-toast';
import type { ImageSource } from '@/ports/images';
import type { OpenDraft } from '@/services/entries/drafts';

import { PhotoSources } from './photo-sources';
import { PickProblems } from './pick-problems';

interface Props extends PropsWithChildren {
	readonly draft: OpenDraft;
}

/** Puts Add photo beside its children in the editor's bar, and how the adding goes above them. */
export function PhotoTools({ draft, children }: Props): ReactNode {
	const { intake } = useAccount();
	const { done = 0, total = 0, problems = [] } = useIntakeReport(draft) ?? {};
	const showToast = useShowToast();
	const [isChoosing, setIsChoosing] = useState(false);

	function pick(source: ImageSource): void {
		setIsChoosing(false);
		// It would cover what this bar is about to say.
		showToast(null);
		void intake.pick(draft, source);
	}

	return (
		<>
			{problems.length > 0 && (
				<ScrollView
					keyboardShouldPersistTaps="always"
					alwaysBounceVertical={false}
					className="mt-2 max-h-40"
				>
					<PickProblems problems={problems} onDismiss={() => intake.dismiss(draft)} />
				</ScrollView>
			)}
			{done < total && (
				<View className="pt-2 pb-1">
					<Progress label="Adding photos…" done={done} total={total} />
				</View>
			)}
			<View className="-mr-2.5 flex-row items-end gap-1">
				<View className="flex-1">{children}</View>
				<IconButton
					icon={ImagePlus}
					label="Add photo"
					isExpanded={isChoosing}
					onPress={() => setIsChoosing(!isChoosing)}
				/>
			</View>
			{isChoosing && (
				<View className="pt-1 pb-2">
					<PhotoSources onPick={pick} />
				</View>
			)}
		</>
	);
}
