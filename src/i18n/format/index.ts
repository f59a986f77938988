export * from './dates';
export * from './devices';
export * from './numbers';
export * from './phone';
export * from './text';
