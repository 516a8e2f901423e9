import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { cameraSupport } from '@/services/camera-support';
import { colors, radius, space } from '@/styles/tokens';
import { HeldCodes } from '@/utils/held-codes';

export interface ViewfinderProps {
  /** Called once for each showing of a QR code, however long it is held in view. */
  onCode: (text: string) => unknown;
  /** What to do without a camera, as a sentence. */
  fallback?: string;
  /** Codes are ignored meanwhile, as while a sheet covers the verdict. */
  paused?: boolean;
}

interface NoticeProps {
  title: string;
  message: string;
  action: { label: string; onPress: () => unknown };
}

function Notice({ title, message, action }: NoticeProps): ReactNode {
  return (
    <Column gap="sm" role="status" style={styles.centre}>
      <Icon name="videocam-off-outline" size={30} color={colors.onTeal} />
      <Text variant="heading" color={colors.onTeal} centered>
        {title}
      </Text>
      <Text color={colors.onTealSoft} centered>
        {message}
      </Text>
      <Button look="soft" {...action} />
    </Column>
  );
}

function Preview({ onCode, paused, onFailure }: ViewfinderProps & { onFailure: () => void }): ReactNode {
  const [torch, setTorch] = useState(false);
  const [held] = useState(() => new HeldCodes());
  // On the web the camera keeps the first handler that it is given.
  const latest = useRef({ onCode, paused });
  useEffect(() => void (latest.current = { onCode, paused }));

  function read({ type, data }: { type: string; data: string }): void {
    if (type === 'qr' && held.isNew(data, Date.now()) && !latest.current.paused) latest.current.onCode(data);
  }

  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={read}
        onMountError={onFailure}
      />
      <View style={styles.overlay}>
        <View style={styles.target} />
      </View>
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={torch ? 'Turn the torch off' : 'Turn the torch on'}
        color={torch ? colors.onTeal : colors.teal}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, torch && styles.torchOn]}
      />
    </>
  );
}

export function Viewfinder({ fallback = 'You can type the code instead.', ...props }: ViewfinderProps): ReactNode {
  const { access, ask } = useCameraAccess();
  const [failed, setFailed] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { openSettings, howToAllow } = cameraSupport;

  if (access === 'asking')
    return <ActivityIndicator aria-label="Starting the camera" color={colors.onTeal} style={styles.centre} />;
  if (access !== 'granted') {
    const settings = access === 'blocked' && openSettings;
    const advice = settings || !openSettings ? howToAllow : 'Scanning needs your permission to use the camera.';
    return (
      <Notice
        title="The camera is off"
        message={`${advice} ${fallback}`}
        action={settings ? { label: 'Open Settings', onPress: settings } : { label: 'Allow the camera', onPress: ask }}
      />
    );
  }
  if (failed)
    return (
      <Notice
        title="The camera did not start"
        message={`Another app may be using it. ${fallback}`}
        action={{ label: 'Try again', onPress: () => setFailed(false) }}
      />
    );
  return <Preview {...props} onFailure={() => setFailed(true)} />;
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  target: {
    height: '66%',
    maxHeight: 260,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.onTeal,
    borderRadius: radius.sheet,
    // Keeps the frame visible against a bright screen.
    boxShadow: `0 0 0 2px ${colors.backdrop}`,
  },
  torch: { position: 'absolute', top: space.lg, right: space.lg, backgroundColor: colors.mint },
  torchOn: { backgroundColor: colors.tealMid },
});
