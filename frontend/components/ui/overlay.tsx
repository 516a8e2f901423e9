import { Component, type ReactNode, useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react';
import { Animated, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/*
 * A phone draws overlays in the app's own window. React Native's Modal would hide toasts, and on iOS it is never shown
 * if another is open or closing, as when a sheet leads to a question or a sponsor's request arrives over one.
 */

export interface OverlayProps {
  /** What a screen reader calls it. */
  label: string;
  /** Called for Android's Back, the Escape key and a screen reader's escape gesture. */
  onClose: () => void;
  /** On a phone they are drawn by `OverlayHost`, outside their screen's route and page frame. */
  children: ReactNode;
}

interface Entry extends OverlayProps {
  id: string;
  onCrash: (error: Error) => void;
}

const FADE_MS = 150;

/** Lowest first. */
const useOverlays = create<Entry[]>(() => []);

function show(entry: Entry): void {
  useOverlays.setState(
    (open) =>
      open.some(({ id }) => id === entry.id)
        ? open.map((old) => (old.id === entry.id ? entry : old))
        : [...open, entry],
    true,
  );
}

function hide(id: string): void {
  useOverlays.setState((open) => open.filter((entry) => entry.id !== id), true);
}

/** Covers the whole app for as long as it is rendered. The last one opened is on top. */
export function Overlay(props: OverlayProps): ReactNode {
  const id = useId();
  const [crash, onCrash] = useState<Error>();
  useLayoutEffect(() => show({ ...props, id, onCrash }), [id, props]);
  useLayoutEffect(() => () => hide(id), [id]);
  if (crash) throw crash;
  return null;
}

/** Hands a crash back to the screen that opened the overlay, whose guard keeps it from taking the app down. */
class CrashRelay extends Component<Pick<Entry, 'onCrash' | 'children'>, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    return this.state.crashed ? null : this.props.children;
  }
}

function Layer({ entry: { onClose, onCrash, children }, covered }: { entry: Entry; covered: boolean }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0));
  const close = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
    // The newest listener is asked first, so the top overlay comes before those under it and the navigator.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [opacity]);

  return (
    <Animated.View aria-hidden={covered} onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, { opacity }]}>
      <CrashRelay onCrash={onCrash}>{children}</CrashRelay>
    </Animated.View>
  );
}

/** Draws the open overlays over its children, which screen readers then skip. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const open = useOverlays();
  return (
    <>
      <View aria-hidden={open.length > 0} collapsable={false} style={styles.under}>
        {children}
      </View>
      {open.map((entry) => (
        <Layer key={entry.id} entry={entry} covered={entry !== open.at(-1)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ under: { flex: 1 } });
