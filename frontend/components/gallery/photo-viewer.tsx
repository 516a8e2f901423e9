import type { Photo } from '@event-companion/contract';
import { type ReactNode, type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Ink } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/overlay';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useArrowKeys } from '@/hooks/use-arrow-keys';
import { colors, space } from '@/styles/tokens';

interface PagerProps {
  ref: RefObject<ScrollView | null>;
  photos: Photo[];
  index: number;
  width: number;
  height: number;
  onSwipe: (index: number) => void;
}

/** Every photo has a page, and only the neighbours a picture. A browser would snap back over a FlatList's unbuilt pages. */
function Pager({ ref, photos, index, width, height, onSwipe }: PagerProps): ReactNode {
  const placed = useRef(false);

  function place(contentWidth: number): void {
    if (placed.current || contentWidth === 0) return;
    placed.current = true;
    ref.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <ScrollView
      ref={ref}
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={place}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        placed.current && onSwipe(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
      }
    >
      {photos.map((photo, at) => (
        <View key={photo.id} aria-hidden={at !== index} style={{ width, height }}>
          {Math.abs(at - index) <= 1 && (
            <Picture
              url={photo.url}
              width={Math.min(width, (height * photo.width) / photo.height)}
              alt={`Photo ${at + 1}`}
              fit="contain"
              style={styles.stage}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

interface Props {
  photos: Photo[];
  startAt: number;
  /** Set while the gallery has further pages. */
  loadMore?: () => void;
  onClose: () => void;
}

/** One photo at a time on the whole screen, turned by a swipe, the buttons or the arrow keys. */
export function PhotoViewer({ photos: latest, startAt, loadMore, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const pager = useRef<ScrollView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [position, setPosition] = useState(startAt);
  // Photos that arrive meanwhile go first in the gallery, and would push the one being looked at aside.
  const [firstId] = useState(latest[0]?.id);
  const photos = latest.slice(
    Math.max(
      0,
      latest.findIndex(({ id }) => id === firstId),
    ),
  );
  const index = Math.min(position, photos.length - 1);

  function turn(step: number): void {
    const next = index + step;
    if (!photos[next]) return;
    setPosition(next);
    pager.current?.scrollTo({ x: next * width, animated: false });
  }
  useArrowKeys(turn);

  const nearEnd = index >= photos.length - 3;
  const fetchMore = useEffectEvent(() => loadMore?.());
  useEffect(() => void (nearEnd && fetchMore()), [nearEnd, index]);

  return (
    <Overlay label="Photo" onClose={onClose}>
      <View
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Ink value={colors.onTeal}>
          <Row style={[styles.bar, styles.top]}>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <View testID="photo-stage" style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
            {width > 0 && (
              <Pager
                key={width}
                ref={pager}
                photos={photos}
                index={index}
                width={width}
                height={height}
                onSwipe={setPosition}
              />
            )}
          </View>
          <Row gap="xl" style={styles.bar}>
            <IconButton icon="chevron-back" label="Previous photo" disabled={index === 0} onPress={() => turn(-1)} />
            <Text role="status" variant="control" color={colors.onTeal}>
              {`${index + 1} of ${photos.length}${loadMore ? '+' : ''}`}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              disabled={index === photos.length - 1}
              onPress={() => turn(1)}
            />
          </Row>
        </Ink>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.camera },
  stage: { flex: 1 },
  bar: { justifyContent: 'center', padding: space.sm },
  top: { justifyContent: 'flex-end' },
});
