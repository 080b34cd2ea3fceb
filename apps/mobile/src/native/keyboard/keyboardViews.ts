export { KeyboardProvider, KeyboardStickyView } from 'react-native-keyboard-controller';
