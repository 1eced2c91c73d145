import { TextInput } from 'react-native';

// BottomSheetTextInput calls this React Native function on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
