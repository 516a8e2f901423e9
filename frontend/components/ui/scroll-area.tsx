import { createContext, type ReactNode, type RefObject, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

interface Scrolling {
  scroller: RefObject<ScrollView | null>;
  /** The view that moves. A place measured from it is the offset that brings that place to the top. */
  content: RefObject<View | null>;
}

/** The nearest `ScrollArea`. */
export const Scroller = createContext<Scrolling | undefined>(undefined);

/** The scrolling body of a page or a sheet, which what is inside it can move. */
export function ScrollArea({ children, ...props }: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [scrolling] = useState({ scroller, content });
  return (
    <ScrollView {...props} ref={scroller} innerViewRef={content as RefObject<View>} keyboardShouldPersistTaps="handled">
      <Scroller value={scrolling}>{children}</Scroller>
    </ScrollView>
  );
}
