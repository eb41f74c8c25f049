import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import type { Field } from '../model/room-form';

const MARGIN = 12;

/** Scrolls a form to one of its fields. `content` is the view that fills the scroller, and `mark` names a view in it. */
export function useReveal() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const marked = useRef<Partial<Record<Field, View | null>>>({});

  return {
    scroller,
    content,
    mark: (field: Field) => (view: View | null) => void (marked.current[field] = view),
    reveal(field: Field) {
      if (!content.current) return;
      marked.current[field]?.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - MARGIN), animated: false }),
      );
    },
  };
}
