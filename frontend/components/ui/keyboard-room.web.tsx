// A browser makes room for the keyboard itself.
export { View as KeyboardRoom } from 'react-native';
