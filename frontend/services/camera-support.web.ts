import type { cameraSupport as native } from './camera-support';

export const cameraSupport: typeof native = {
  async prepare() {
    // expo-camera imports it the same way. A plain import here would move it into the first load.
    const { prepareZXingModule } = await import('barcode-detector');
    // The reader would otherwise be fetched from a CDN.
    prepareZXingModule({ overrides: { locateFile: () => '/vendor/zxing_reader.wasm' } });
  },
  howToAllow: isSecureContext
    ? "Allow the camera in this site's settings, beside the address bar."
    : 'Browsers give the camera only to https addresses.',
};
