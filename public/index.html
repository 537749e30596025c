<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="theme-color" content="#f6f2ea" media="(prefers-color-scheme: light)" />
		<meta name="theme-color" content="#151210" media="(prefers-color-scheme: dark)" />
		<title>Clasp</title>
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icon.png" />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
				background: var(--background);
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript>Clasp needs JavaScript. Turn it on for this site, then reload.</noscript>
		<div id="root"></div>
	</body>
</html>
