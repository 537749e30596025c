import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { useClientState } from '@/hooks/use-client';
import { createQueryClient } from '@/providers/query-client';

import { CodeStep } from './code-step';
import { EarlierJournalsStep } from './earlier-journals-step';
import { EmailStep } from './email-step';

function CurrentStep(): ReactNode {
	const state = useClientState();
	const expiredEmail = state.status === 'signed-out' ? state.expiredEmail : null;
	const [{ email, isSent }, setStep] = useState({ email: expiredEmail ?? '', isSent: false });
	if (state.status === 'undecided') return <EarlierJournalsStep earlier={state.earlier} />;
	if (isSent)
		return <CodeStep email={email} onChangeEmail={() => setStep({ email, isSent: false })} />;
	return (
		<EmailStep
			email={email}
			hasExpired={expiredEmail !== null}
			onSent={(sentTo) => setStep({ email: sentTo, isSent: true })}
		/>
	);
}

export function SignInPage(): ReactNode {
	const [queries] = useState(createQueryClient);
	return (
		<Page>
			<PageScroll className="max-w-[420px] justify-center pt-8">
				<QueryClientProvider client={queries}>
					<CurrentStep />
				</QueryClientProvider>
			</PageScroll>
		</Page>
	);
}
