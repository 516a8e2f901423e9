export { TextInput as TypedInput } from 'react-native';
