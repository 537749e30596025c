const STYLE = `
	:root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif }
	main { max-width: 22rem; margin: 12vh auto; padding: 0 20px }
	form { display: grid; gap: 12px }
	button { min-height: 48px; border: 1px solid; border-radius: 24px; background: none; font: inherit }
	button:first-child { background: CanvasText; color: Canvas }`;

/** Each button posts its choice to the page's own address. */
function page(title: string, text: string, choices: Readonly<Record<string, string>>): string {
	const buttons = Object.entries(choices).map(
		([value, label]) => `<button name="choice" value="${value}">${label}</button>`,
	);
	return `<!doctype html><html lang="en"><meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<link rel="icon" href="data:,"><title>${title}</title><style>${STYLE}</style>
		<main><h1>${title}</h1><p>${text}</p><form method="post">${buttons.join('')}</form></main>`;
}

const CHECKOUT_CHOICES = { pay: 'Pay', refuse: 'Refuse the card', leave: 'Cancel' };

export const PAGES = {
	checkout: page('Test checkout', 'Clasp Pro for 30 days. No money moves.', CHECKOUT_CHOICES),
	refused: page(
		'Test checkout',
		'The card was refused, and your plan is unchanged.',
		CHECKOUT_CHOICES,
	),
	manage: page('Test billing', 'Cancelling ends Pro at once.', {
		leave: 'Back to Clasp',
		end: 'Cancel Pro',
	}),
};
