export * from './tables/account';
export * from './tables/sign-ins';
export * from './tables/sync';
export * from './tables/users';
