export * from './tables/account';
export * from './tables/locks';
export * from './tables/photos';
export * from './tables/records';
export * from './tables/reminders';
export * from './tables/search';
export * from './tables/sync';
