import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useUploadState } from '@/hooks/use-upload-state';

import { ScrimMark } from './scrim-button';

/** Lies at the foot of a photo until the server has it. */
export function UploadMark({ photoId }: { readonly photoId: string }): ReactNode {
	const { photos } = useAccount();
	const state = useUploadState(photoId);
	if (state === 'uploaded') return null;
	if (state === 'failed')
		return (
			<Pressable
				role="button"
				aria-label="Upload failed. Retry"
				onPress={() => void photos.retry(photoId)}
				className="absolute inset-x-0 bottom-0 min-h-11 items-center justify-center rounded-b-control bg-danger-wash active:opacity-80"
			>
				<Text variant="caption" tone="danger">
					Upload failed.
				</Text>
				<View className="flex-row items-center gap-1">
					<Icon as={RotateCw} size={12} />
					<Text variant="label" className="text-xs">
						Retry
					</Text>
				</View>
			</Pressable>
		);
	return (
		<View
			accessible
			role="img"
			aria-label={state === 'pending' ? 'Waiting to upload' : 'Uploading'}
			className="absolute bottom-2 left-2"
		>
			{state === 'pending' ? (
				<ScrimMark icon={CloudUpload} />
			) : (
				<View className="size-6.5 items-center justify-center rounded-full bg-scrim">
					<ActivityIndicator aria-hidden color="white" className="scale-75" />
				</View>
			)}
		</View>
	);
}
