export * from './cash';
export * from './dates';
export * from './devices';
export * from './ledger';
export * from './numbers';
export * from './phone';
export * from './ranges';
export * from './text';
