import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { Text as Span } from 'react-native';

import type { Run } from '@/services/text';

import { Text } from './text';

interface Props extends ComponentProps<typeof Text> {
	readonly runs: readonly Run[];
}

/** Text with some of its words gone over in highlighter. */
export function MarkedText({ runs, ...props }: Props): ReactNode {
	if (runs.length === 0) return null;
	return (
		<Text {...props}>
			{runs.map(({ text, isMarked }, index) => {
				if (!isMarked) return text;
				const words = text.trimEnd();
				return (
					<Fragment key={index}>
						<Span className="rounded-sm bg-highlight underline decoration-warning web:underline-offset-4">
							{words}
						</Span>
						{text.slice(words.length)}
					</Fragment>
				);
			})}
		</Text>
	);
}
