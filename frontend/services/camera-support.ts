import { Linking } from 'react-native';

interface CameraSupport {
  /** Readies whatever reads QR codes. */
  prepare: () => Promise<void>;
  /** Leads to the place where a refused permission is given, where the platform has a way there. */
  openSettings?: () => Promise<void>;
  howToAllow: string;
}

export const cameraSupport: CameraSupport = {
  prepare: () => Promise.resolve(),
  openSettings: () => Linking.openSettings(),
  howToAllow: 'Allow the camera in Settings to scan codes.',
};
