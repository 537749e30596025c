import { LIMITS } from '@clasp/contract';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { capitalize, range } from 'es-toolkit';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/covers/book-cover';
import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { StaleNotice } from '@/components/sync/stale-notice';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { usePlan } from '@/hooks/use-plan';
import { billingOf } from '@/services/plan/plan';

const PRO_COVERS = range(LIMITS.freeCoverPresets, LIMITS.coverPresets);

function PlanAction({ isPro }: { readonly isPro: boolean }): ReactNode {
	const billing = billingOf(useAccount());
	const { mutate, isPending, error } = useMutation({
		mutationFn: (open: () => Promise<void>) => open(),
	});
	if (!billing) {
		return (
			<Notice
				icon={Info}
				message={
					isPro
						? 'Whoever runs this server manages your plan.'
						: 'This server offers no upgrade.'
				}
			/>
		);
	}
	return (
		<>
			<ErrorNotice error={error} />
			<Button
				label={isPro ? 'Manage' : 'Upgrade'}
				variant={isPro ? 'tertiary' : 'primary'}
				isBusy={isPending}
				onPress={() => mutate(isPro ? billing.openManage : billing.startUpgrade)}
			/>
		</>
	);
}

export function PlanPage(): ReactNode {
	const { plan, planRenewsAt, error, refresh } = usePlan();
	return (
		<Page parent="/settings">
			<PageScroll>
				<PageTitle>Plan</PageTitle>
				{error && <StaleNotice onRetry={refresh} />}
				<RowGroup title="Your plan">
					<View aria-live="polite" className="gap-1 p-4">
						<Text variant="title">{capitalize(plan)}</Text>
						{planRenewsAt !== null && (
							<Text variant="label">{`Renews on ${format(planRenewsAt, 'd MMMM yyyy')}`}</Text>
						)}
						<Text tone="muted">
							Every plan has unlimited journals and entries, with sync, locks and
							encryption.
						</Text>
					</View>
				</RowGroup>
				<RowGroup title="With Pro">
					<View className="gap-4 p-4">
						<View className="flex-row gap-3">
							{PRO_COVERS.map((preset) => (
								<View key={preset} className="flex-1">
									<BookCover preset={preset} isSmall />
								</View>
							))}
						</View>
						<Text tone="muted">
							Four more covers. A journal keeps its cover if you cancel.
						</Text>
					</View>
				</RowGroup>
				<PlanAction isPro={plan === 'pro'} />
			</PageScroll>
		</Page>
	);
}
