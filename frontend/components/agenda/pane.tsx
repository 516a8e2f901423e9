import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { colors } from '@/styles/tokens';
import type { PaneProps } from './pane-props';

type Scroll = NativeSyntheticEvent<NativeScrollEvent>;

/** Scrolls both ways under fixed labels. A native scroll view has one axis, so there are two, and the head follows. */
export function Pane({ width, height, head, headHeight, side, sideWidth, onScroll, ...props }: PaneProps): ReactNode {
  const [scrollX] = useState(() => new Animated.Value(0));
  const [start] = useState({ x: 0, y: props.initialY });
  const [x, setX] = useState(0);
  const y = useRef(start.y);
  useEffect(() => onScroll({ x, y: y.current }), [x, onScroll]);

  function scrolledDown({ nativeEvent }: Scroll): void {
    y.current = nativeEvent.contentOffset.y;
    onScroll({ x, y: y.current });
  }

  return (
    <>
      <View style={[styles.head, { height: headHeight }]}>
        <View style={[styles.clipped, { marginLeft: sideWidth }]}>
          <Animated.View
            style={{ width, height: headHeight, transform: [{ translateX: Animated.multiply(scrollX, -1) }] }}
          >
            {head}
          </Animated.View>
        </View>
      </View>
      <Animated.ScrollView
        contentOffset={start}
        scrollEventThrottle={16}
        onScroll={scrolledDown}
        contentContainerStyle={styles.body}
      >
        <View style={{ width: sideWidth, height }}>{side}</View>
        <Animated.ScrollView
          testID="timetable-rooms"
          horizontal
          bounces={false}
          scrollEventThrottle={16}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: true,
            listener: ({ nativeEvent }: Scroll) => setX(nativeEvent.contentOffset.x),
          })}
        >
          <View style={{ width, height }}>{props.children}</View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  head: { backgroundColor: colors.teal },
  clipped: { overflow: 'hidden' },
  body: { flexDirection: 'row' },
});
