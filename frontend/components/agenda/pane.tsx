import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { colors } from '@/styles/tokens';
import { type KeptInViewProps, LAST_SEEN, type PaneProps } from './pane-props';

type Scroll = NativeSyntheticEvent<NativeScrollEvent>;

const Scrolled = createContext(new Animated.ValueXY());

/** Scrolls both ways under fixed labels. A native scroll view has one axis, so there are two, and the head follows. */
export function Pane({ width, height, head, headHeight, side, sideWidth, onScroll, ...props }: PaneProps): ReactNode {
  const [start] = useState({ x: 0, y: props.initialY });
  const [scrolled] = useState(() => new Animated.ValueXY(start));
  const [x, setX] = useState(start.x);
  const [y, setY] = useState(start.y);
  useEffect(() => onScroll({ x, y }), [x, y, onScroll]);

  return (
    <Scrolled value={scrolled}>
      <View style={[styles.head, { height: headHeight }]}>
        <View style={[styles.clipped, { marginLeft: sideWidth }]}>
          <Animated.View
            style={{ width, height: headHeight, transform: [{ translateX: Animated.multiply(scrolled.x, -1) }] }}
          >
            {head}
          </Animated.View>
        </View>
      </View>
      <Animated.ScrollView
        contentOffset={start}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrolled.y } } }], {
          useNativeDriver: true,
          listener: ({ nativeEvent }: Scroll) => setY(nativeEvent.contentOffset.y),
        })}
        contentContainerStyle={styles.body}
      >
        <View style={{ width: sideWidth, height }}>{side}</View>
        <Animated.ScrollView
          testID="timetable-rooms"
          horizontal
          bounces={false}
          scrollEventThrottle={16}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled.x } } }], {
            useNativeDriver: true,
            listener: ({ nativeEvent }: Scroll) => setX(nativeEvent.contentOffset.x),
          })}
        >
          <View style={{ width, height }}>{props.children}</View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </Scrolled>
  );
}

function pushed(offset: Animated.Value, from: number, room: number): Animated.AnimatedInterpolation<number> {
  const most = Math.max(1, room);
  return offset.interpolate({ inputRange: [from, from + most], outputRange: [0, most], extrapolate: 'clamp' });
}

/** Keeps the start of a label in view while its place is partly scrolled out. */
export function KeptInView({ left, width, top, height = 0, children }: KeptInViewProps): ReactNode {
  const { x, y } = use(Scrolled);
  const translateX = pushed(x, left, width - LAST_SEEN.width);
  const translateY = top === undefined ? 0 : pushed(y, top, height - LAST_SEEN.height);
  return (
    <View style={[StyleSheet.absoluteFill, styles.clipped]}>
      <Animated.View style={{ flex: 1, transform: [{ translateX }, { translateY }] }}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { backgroundColor: colors.teal },
  clipped: { overflow: 'hidden' },
  body: { flexDirection: 'row' },
});
