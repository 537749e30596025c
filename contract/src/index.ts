export * from './auth';
export * from './entry';
export * from './errors';
export * from './fields';
export * from './journal';
export * from './limits';
export * from './media';
export * from './sync';
