// BottomSheetTextInput throws on blur under react-native-web.
export { TextInput as SheetTextInput } from 'react-native';
