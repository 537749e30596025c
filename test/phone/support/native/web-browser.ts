import { enterState, openLink } from './app-state';
import { exchange } from './networking';

export const systemBrowser = {
	/** Gives the link that the page ends in. Without one, the writer closes the page. */
	visit: async (url: string): Promise<string | undefined> =>
		(await exchange({ url })).headers.location,
};

export const ExpoWebBrowser = {
	/** iOS keeps the link for whoever opened the page. */
	async openAuthSessionAsync(page: string) {
		const url = await systemBrowser.visit(page);
		return url ? { type: 'success', url } : { type: 'cancel' };
	},
	/** Android leaves the app, and returns to it with a link like any other. */
	async openBrowserAsync(page: string) {
		enterState('background');
		void systemBrowser.visit(page).then((url) => {
			if (url) openLink(url);
			enterState('active');
		});
		return { type: 'opened' };
	},
};
