// Expo Router refuses direct React Navigation imports from SDK 56 on, so they are all kept here.
export { useIsFocused, useNavigationState, usePreventRemove, useRoute } from '@react-navigation/native';
