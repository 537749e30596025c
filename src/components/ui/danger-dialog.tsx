import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Button } from './button';
import { ErrorNotice } from './error-notice';
import { Sheet } from './sheet';

interface Props extends PropsWithChildren {
	readonly title: string;
	readonly action: Action;
	readonly onClose: () => void;
	readonly canConfirm?: boolean;
	readonly isBusy?: boolean;
	readonly error?: unknown;
}

/** Asks before something that can't be undone, and stays until that has finished or failed. */
export function DangerDialog({
	title,
	action,
	onClose,
	canConfirm = true,
	isBusy = false,
	error,
	children,
}: Props): ReactNode {
	function close(): void {
		if (!isBusy) onClose();
	}
	return (
		<Sheet isCentred title={title} onClose={close}>
			{children}
			<ErrorNotice error={error} />
			<View className="flex-row flex-wrap gap-3 pt-2">
				<Button
					label="Cancel"
					variant="tertiary"
					className="grow"
					isDisabled={isBusy}
					onPress={close}
				/>
				<Button
					{...action}
					variant="danger"
					className="grow"
					isDisabled={!canConfirm}
					isBusy={isBusy}
				/>
			</View>
		</Sheet>
	);
}
