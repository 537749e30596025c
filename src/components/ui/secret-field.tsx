import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';

/** A secret that the device filled in by itself would stop no one who holds the device. */
export const NEVER_SAVED = {
	// Browsers offer to save a password despite "off", but not a one-time code.
	autoComplete: Platform.OS === 'web' ? 'one-time-code' : 'off',
	textContentType: 'none',
	importantForAutofill: 'no',
	autoCapitalize: 'none',
	autoCorrect: false,
	spellCheck: false,
} as const;

export function SecretField(props: FieldProps): ReactNode {
	const [isShown, setIsShown] = useState(false);
	return (
		<Field
			{...NEVER_SAVED}
			secureTextEntry={!isShown}
			accessory={
				<IconButton
					icon={isShown ? EyeOff : Eye}
					label={isShown ? 'Hide what is typed' : 'Show what is typed'}
					onPress={() => setIsShown(!isShown)}
				/>
			}
			{...props}
		/>
	);
}
