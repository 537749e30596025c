@import 'tailwindcss' source(none);
@import 'uniwind';
@import 'heroui-native/styles';

@source './';

@theme {
	--font-normal: 'GoogleSansFlex_400Regular';
	--font-medium: 'GoogleSansFlex_500Medium';
	--font-semibold: 'GoogleSansFlex_500Medium';
	--font-display: 'DMSerifDisplay_400Regular';
	--font-prose: 'LibreBaskerville_400Regular';

	/* In px, so that a browser's text size enlarges only the text, as a phone's does. */
	--spacing: 4px;
	--breakpoint-xs: 360px;
	--breakpoint-sm: 640px;
	--breakpoint-md: 768px;
	--breakpoint-lg: 1024px;
	--breakpoint-xl: 1280px;

	--radius-control: 14px;
	--radius-card: 20px;
	--radius-panel: 28px;
	--field-radius: 14px;

	--color-scrim: #221d18b8;

	--shadow-book: 0 1px 2px 0 #1a0f0440, 0 10px 18px -6px #1a0f0459;

	--animate-arrive: arrive 150ms ease-out;

	@keyframes arrive {
		from {
			opacity: 0;
		}
	}
}

@layer theme {
	:root {
		@variant light {
			--background: #f6f2ea;
			--foreground: #221d18;
			--muted: #6b6258;
			--surface: #fffdf9;
			--surface-secondary: #f0ebe1;
			--surface-tertiary: #e9e3d7;
			--overlay: #fffdf9;
			--backdrop: #221d1873;
			--default: #ebe5d9;
			--default-foreground: #221d18;
			--accent: #221d18;
			--accent-foreground: #fbf8f2;
			--field-background: #fffdf9;
			--field-foreground: #221d18;
			--field-border: #948a7c;
			--border: #e4ddcf;
			--separator: #d5ccbb;
			--success: #2f6b45;
			--success-foreground: #fffdf9;
			--warning: #84540a;
			--warning-foreground: #fffdf9;
			--danger: #ab3226;
			--danger-foreground: #fffdf9;
			--color-warning-wash: #f8ebcd;
			--color-danger-wash: #f9e4de;
			--color-highlight: #f5dc9c;
			--surface-shadow: 0 0 0 1px #4a36180f, 0 1px 3px 0 #4a361812;
			--overlay-shadow: 0 0 0 1px #4a36180f, 0 10px 28px 0 #2a1c0a33;
			--field-shadow: 0 0 0 0 transparent;
		}

		@variant dark {
			--background: #151210;
			--foreground: #f0e9dd;
			--muted: #a89e90;
			--surface: #211d19;
			--surface-secondary: #2a2520;
			--surface-tertiary: #332d27;
			--overlay: #26211d;
			--backdrop: #000000a6;
			--default: #332d27;
			--default-foreground: #f0e9dd;
			--accent: #f0e9dd;
			--accent-foreground: #1b1713;
			--field-background: #211d19;
			--field-foreground: #f0e9dd;
			--field-border: #776d61;
			--border: #332d27;
			--separator: #494138;
			--success: #8cc9a0;
			--success-foreground: #1b1713;
			--warning: #e8bd6d;
			--warning-foreground: #1b1713;
			--danger: #f29485;
			--danger-foreground: #1b1713;
			--color-warning-wash: #362a14;
			--color-danger-wash: #3a1f1b;
			--color-highlight: #5c4616;
			--surface-shadow: 0 0 0 1px #fff3e00d, 0 1px 3px 0 #00000052;
			--overlay-shadow: 0 0 0 1px #fff3e01a, 0 10px 28px 0 #00000080;
			--field-shadow: 0 0 0 0 transparent;
		}
	}
}

/* Browsers need a fallback for scripts that the three typefaces lack. Phones bring their own. */
@layer theme {
	:root {
		@variant web {
			--font-normal: 'GoogleSansFlex_400Regular', system-ui, sans-serif;
			--font-medium: 'GoogleSansFlex_500Medium', system-ui, sans-serif;
			--font-display: 'DMSerifDisplay_400Regular', Georgia, serif;
			--font-prose: 'LibreBaskerville_400Regular', Georgia, serif;

			/* The limits that `Text` sets on a phone. */
			--text-5xl: min(3rem, 58px);
			--text-3xl: min(1.875rem, 45px);
		}
	}
}

@layer base {
	@supports selector(div > div) {
		html {
			background-color: var(--background);
			scrollbar-color: var(--separator) transparent;
			-webkit-font-smoothing: antialiased;
		}

		:focus-visible {
			outline: 2px solid var(--accent);
			outline-offset: 2px;
		}

		::selection {
			background-color: var(--color-highlight);
		}

		dialog.viewfinder {
			margin: auto;
			padding: 12px;
			width: min(720px, 100% - 32px);
			border-radius: var(--radius-panel);
			background-color: var(--overlay);
			box-shadow: var(--overlay-shadow);
			font-family: var(--font-medium);
		}

		dialog.viewfinder::backdrop {
			background-color: var(--backdrop);
		}

		dialog.viewfinder video {
			width: 100%;
			max-height: 70vh;
			aspect-ratio: 4 / 3;
			border-radius: var(--radius-card);
			background-color: black;
		}

		dialog.viewfinder form {
			display: flex;
			justify-content: center;
			gap: 12px;
			padding: 16px 0 4px;
		}

		dialog.viewfinder button {
			padding: 12px 24px;
			border-radius: 24px;
			background-color: var(--default);
			color: var(--foreground);
			cursor: pointer;
		}

		dialog.viewfinder button[value] {
			background-color: var(--accent);
			color: var(--accent-foreground);
		}
	}
}
