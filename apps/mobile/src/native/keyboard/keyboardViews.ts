// On Android the provider takes a modal's keyboard over, so sheets need this library's view too.
export {
  KeyboardAvoidingView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
