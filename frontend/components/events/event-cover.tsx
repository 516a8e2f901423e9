import type { Event } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { coverPalettes, layout, radius } from '@/styles/tokens';

/** The event's picture, over a drawn one that stands in while it loads or where there is none. */
export function EventCover({ event, style }: { event: Event; style: StyleProp<ViewStyle> }): ReactNode {
  const width = Math.min(useWindowDimensions().width, layout.columns.feed);
  const palette = coverPalettes[event.title.length % coverPalettes.length] ?? coverPalettes[0];
  return (
    <View style={[styles.cover, { backgroundColor: palette.ground }, style]}>
      <View style={[styles.hill, { backgroundColor: palette.hill }]} />
      <View style={[styles.sun, { backgroundColor: palette.sun }]} />
      {event.coverUrl ? <Picture url={event.coverUrl} width={width} alt="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  hill: { position: 'absolute', right: 0, top: '42%', width: 220, height: 220, borderRadius: radius.round },
  sun: { position: 'absolute', right: 10, top: -18, width: 92, height: 92, borderRadius: radius.round },
});
