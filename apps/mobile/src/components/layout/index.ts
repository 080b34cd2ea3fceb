export * from './Dock';
export * from './GroupedList';
export * from './insets';
export * from './Screen';
