// Expo compiles `import.meta` to a read of this global, but defines it only for the page.
// A worker imports this file before any library that uses `import.meta.url`.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
