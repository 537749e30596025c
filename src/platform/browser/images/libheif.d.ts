declare module 'libheif-js/wasm-bundle' {
	interface HeifImage {
		is_primary(): boolean;
		get_width(): number;
		get_height(): number;
		display(target: ImageData, onDone: (filled: ImageData | null) => void): void;
	}

	const libheif: { HeifDecoder: new () => { decode(file: Uint8Array): HeifImage[] } };
	export default libheif;
}
