import { lazy, type ReactNode, Suspense } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { cameraSupport } from '@/services/camera-support';
import { useIsFocused } from '@/services/navigation';
import { colors, radius } from '@/styles/tokens';
import { Viewfinder, type ViewfinderProps } from './viewfinder';

const ReadyViewfinder = lazy(() => cameraSupport.prepare().then(() => ({ default: Viewfinder })));

/** The app's one QR scanner. Put a `VerdictBanner` under it, and a `CodeEntry` or a search for when it cannot read. */
export function Scanner({ style, ...props }: ViewfinderProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  // A device gives the camera to one preview at a time, and screens further back in the stack stay mounted.
  const focused = useIsFocused();
  return (
    <View role="group" aria-label="QR scanner" style={[styles.frame, style]}>
      <Suspense>{focused && <ReadyViewfinder {...props} />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 280, borderRadius: radius.panel, overflow: 'hidden', backgroundColor: colors.camera },
});
