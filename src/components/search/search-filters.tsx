import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Book from 'lucide-react-native/icons/book';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LazyDayPicker } from '@/components/ui/lazy-day-picker';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useShelf } from '@/hooks/use-shelf';
import type { SearchRequest } from '@/services/search/criteria';

import { FilterChip } from './filter-chip';
import { TagOptions } from './tag-options';

const ENDS = [
	{ end: 'from', name: 'From' },
	{ end: 'to', name: 'To' },
] as const;

interface Props {
	readonly request: SearchRequest;
	readonly onChange: (changes: Partial<SearchRequest>) => void;
}

/** A range picked back to front means the same days. */
function rangeOf({ from, to }: SearchRequest): Partial<SearchRequest> {
	return from && to && from > to ? { from: to, to: from } : { from, to };
}

export function SearchFilters({ request, onChange }: Props): ReactNode {
	const { clock } = useAccount().ports;
	const journals = useShelf().data ?? [];
	return (
		<View role="group" aria-label="Filters" className="flex-row flex-wrap gap-x-1.5">
			<FilterChip name="Tag" chosen={request.tag} onChange={(tag) => onChange({ tag })}>
				{(choose) => <TagOptions chosen={request.tag} onChoose={choose} />}
			</FilterChip>
			<FilterChip
				name="Journal"
				chosen={journals.find(({ id }) => id === request.journalId)?.title}
				onChange={(journalId) => onChange({ journalId })}
			>
				{(choose) =>
					journals.length === 0 ? (
						<Text tone="muted">Journals that you create appear here.</Text>
					) : (
						<View className="-mx-3">
							{journals.map(({ id, title }) => (
								<OptionRow
									key={id}
									icon={Book}
									label={title}
									isSelected={id === request.journalId}
									onPress={() => choose(id)}
								/>
							))}
						</View>
					)
				}
			</FilterChip>
			{ENDS.map(({ end, name }) => (
				<FilterChip
					key={end}
					name={name}
					chosen={request[end] && format(parseISO(request[end]), 'd MMM yyyy')}
					onChange={(day) => onChange(rangeOf({ ...request, [end]: day }))}
				>
					{(choose) => (
						<LazyDayPicker
							day={request[end] ?? format(clock.now(), 'yyyy-MM-dd')}
							onChange={choose}
						/>
					)}
				</FilterChip>
			))}
		</View>
	);
}
