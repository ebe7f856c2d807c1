import { useImperativeHandle, useRef } from 'react';

/** What FlashList needs of a ScrollView. It renders its scroller several times for each change. */
export default function ListScroller({
  ref,
  onScroll,
  showsVerticalScrollIndicator = true,
  children,
}) {
  const element = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      scrollTo: ({ y }) => element.current.scrollTo({ top: y }),
      getScrollableNode: () => element.current,
    }),
    []
  );
  const report = ({ currentTarget }) =>
    onScroll({ nativeEvent: { contentOffset: { x: 0, y: currentTarget.scrollTop } } });
  return (
    <div
      ref={element}
      className="scroller"
      style={{ scrollbarWidth: showsVerticalScrollIndicator ? 'auto' : 'none' }}
      onScroll={report}>
      {children}
    </div>
  );
}
