import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import app from '../../../app.json';
import { CREDITS } from './credits';

export function AboutGroup(): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<RowGroup>
				<Row
					icon={Info}
					label="About Clasp"
					value={`Version ${app.expo.version}`}
					hasChevron
					onPress={() => setIsOpen(true)}
				/>
			</RowGroup>
			{isOpen && (
				<Sheet title="About Clasp" onClose={() => setIsOpen(false)}>
					<Text tone="muted">
						Clasp is made with open-source work, including these. Each leads to its
						source and licence.
					</Text>
					<View className="-mx-3">
						{CREDITS.map(({ url, ...credit }) => (
							<Row
								key={url}
								{...credit}
								hasChevron
								onPress={() => void Linking.openURL(url)}
							/>
						))}
					</View>
				</Sheet>
			)}
		</>
	);
}
