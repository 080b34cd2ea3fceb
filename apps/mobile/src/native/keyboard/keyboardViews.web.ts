// A browser shrinks the page above its keyboard, so nothing has to follow it.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, View as KeyboardStickyView } from 'react-native';
