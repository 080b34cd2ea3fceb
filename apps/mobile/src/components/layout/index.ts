export * from './Dock';
export * from './GroupedList';
export * from './insets';
export * from './PullToRefresh';
export * from './Screen';
export * from './useIsCramped';
