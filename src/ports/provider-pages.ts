/** The query of the link that brings the writer back from a provider. */
export interface ProviderAnswer {
	readonly state?: string;
	readonly code?: string;
	readonly error?: string;
}

export interface ProviderVisit {
	readonly state: string;
	readonly codeVerifier: string;
	/**
	 * Shows the provider's page. Gives null if the writer closes it, or if it takes the app's place,
	 * in which case the answer arrives in the link that starts the app again.
	 */
	open(): Promise<ProviderAnswer | null>;
}

/** The sign-in pages of OpenID providers, reached by way of the server. */
export interface ProviderPages {
	prepare(provider: string): Promise<ProviderVisit>;
}
