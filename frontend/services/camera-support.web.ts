import { prepareZXingModule } from 'barcode-detector';
import type { cameraSupport as native } from './camera-support';

export const cameraSupport: typeof native = {
  // The reader would otherwise be fetched from a CDN.
  prepare: () => prepareZXingModule({ overrides: { locateFile: () => '/vendor/zxing_reader.wasm' } }),
  howToAllow: isSecureContext
    ? "Allow the camera in this site's settings, beside the address bar."
    : 'Browsers give the camera only to https addresses.',
};
