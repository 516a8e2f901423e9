// All that the first screen can do without. On the web it is one file, fetched once that screen has drawn.
export { default as ProfileSetup } from '@/components/accounts/profile-setup';
export { CredentialExtras } from '@/components/registrations/credential-extras';
export { default as BackgroundWork } from '@/components/shell/background-work';

/** The screens, by file. Expo Router's own entry has them all on a phone. */
export const routes =
  process.env.EXPO_OS === 'web' ? require.context('./app', true, /^\.\/(?!\+native).*\.tsx$/) : undefined;
