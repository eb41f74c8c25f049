import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ChatRow } from '../model/chat-rows';

/** Within this many points of an end, the reader is at it. */
const END_SLACK = 48;

/**
 * Keeps the list at its end until the reader scrolls back, and then counts what they have not seen. Only a move
 * upwards ends the following: a tall message or the keyboard also leaves the end out of sight for a moment.
 */
export function useFollowing(rows: ChatRow[], onFollow: () => void) {
  const list = useRef<FlashListRef<ChatRow>>(null);
  const following = useRef(true);
  const last = useRef({ offset: 0, height: 0 });
  const [leftAtSeq, setLeftAtSeq] = useState<number | null>(null);
  const topKey = useRef<string>(undefined);
  const [cover, setCover] = useState<{ covered: boolean; resumeAt?: string }>({ covered: false });
  const [atStart, setAtStart] = useState(true);

  const theirSeqs = rows.flatMap((row) => (row.type === 'text' && !row.mine ? row.message.seq : []));
  const lastQueuedAt = Math.max(0, ...rows.flatMap((row) => (row.type === 'outgoing' ? row.entry.queuedAt : [])));

  function keepAtEnd() {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function follow() {
    following.current = true;
    setLeftAtSeq(null);
    keepAtEnd();
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (nativeEvent.layoutMeasurement.height === 0) return;
    topKey.current = rows[list.current?.getFirstVisibleIndex() ?? 0]?.key;
    const offset = nativeEvent.contentOffset.y;
    const { height } = nativeEvent.contentSize;
    // When rows above go or shrink, the offset falls by no more than the height does.
    const movedUp = last.current.offset - offset > Math.max(0, last.current.height - height);
    last.current = { offset, height };
    setAtStart(offset <= END_SLACK);
    if (height - offset - nativeEvent.layoutMeasurement.height <= END_SLACK) {
      following.current = true;
      setLeftAtSeq(null);
    } else if (movedUp && following.current) {
      following.current = false;
      setLeftAtSeq(theirSeqs[theirSeqs.length - 1] ?? 0);
    }
  }

  /** On the web, a screen under another measures 0, which ruins the list's layout. It is built anew at the same row. */
  function onFrameLayout({ nativeEvent }: LayoutChangeEvent) {
    const covered = nativeEvent.layout.width === 0;
    if (covered !== cover.covered) setCover({ covered, resumeAt: following.current ? undefined : topKey.current });
  }
  const resumeIndex = rows.findIndex(({ key }) => key === cover.resumeAt);

  // Your own send takes you to the end, where it appears.
  const [seenQueuedAt, setSeenQueuedAt] = useState(lastQueuedAt);
  if (lastQueuedAt > seenQueuedAt) {
    setSeenQueuedAt(lastQueuedAt);
    setLeftAtSeq(null);
  }
  useEffect(() => {
    following.current = true;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [seenQueuedAt]);

  const onRows = useEffectEvent(() => following.current && onFollow());
  useEffect(() => void onRows(), [rows]);

  return {
    listProps: {
      ref: list,
      onScroll,
      onContentSizeChange: keepAtEnd,
      onLayout: keepAtEnd,
      initialScrollIndex: resumeIndex < 0 ? undefined : resumeIndex,
    },
    onFrameLayout,
    covered: cover.covered,
    atStart,
    away: leftAtSeq !== null,
    unseen: leftAtSeq === null ? 0 : theirSeqs.filter((seq) => seq > leftAtSeq).length,
    follow,
  };
}
