// Edge-to-edge windows are not resized for the keyboard, so phones move and scroll content with these components.
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
