import { Camera, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { onFrontChange } from '@/services/app-state';

/** `denied` may be asked about again. `blocked` can only be changed in the system's settings. */
type CameraAccess = 'asking' | 'granted' | 'denied' | 'blocked';

async function accessAfter(answer: Promise<PermissionResponse>): Promise<CameraAccess> {
  const { granted, canAskAgain } = await answer.catch(() => ({ granted: false, canAskAgain: true }));
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Asks for the camera when a scanner opens, and notices a permission that was given in the settings meanwhile. */
export function useCameraAccess(): { access: CameraAccess; ask: () => void } {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    void accessAfter(Camera.requestCameraPermissionsAsync()).then(setAccess);
    return onFrontChange(async (inFront) => {
      if (inFront && (await accessAfter(Camera.getCameraPermissionsAsync())) === 'granted') setAccess('granted');
    });
  }, []);
  return { access, ask: () => void accessAfter(Camera.requestCameraPermissionsAsync()).then(setAccess) };
}
