/** Tests emit `onNetworkStateChanged` on it. */
export const ExpoNetwork = new globalThis.expo.NativeModule();
