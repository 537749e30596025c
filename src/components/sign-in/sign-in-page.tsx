import { type ReactNode, useState } from 'react';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { useClientState } from '@/hooks/use-client';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInPage(): ReactNode {
	const state = useClientState();
	const expiredEmail = state.status === 'signed-out' ? state.expiredEmail : null;
	const [{ email, isSent }, setStep] = useState({ email: expiredEmail ?? '', isSent: false });
	return (
		<Page>
			<PageScroll className="max-w-[420px] justify-center pt-8">
				{isSent ? (
					<CodeStep
						email={email}
						onChangeEmail={() => setStep({ email, isSent: false })}
					/>
				) : (
					<EmailStep
						email={email}
						hasExpired={expiredEmail !== null}
						onSent={(sentTo) => setStep({ email: sentTo, isSent: true })}
					/>
				)}
			</PageScroll>
		</Page>
	);
}
