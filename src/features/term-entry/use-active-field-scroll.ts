import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { KeypadField } from './form-reducer';

interface ActiveFieldScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  handleViewportLayout(event: LayoutChangeEvent): void;
  /** For the container of the fields, the last of which is the quantity. */
  handleFieldsLayout(event: LayoutChangeEvent): void;
}

/** Keeps the field that the keypad edits in view, when large text leaves no room for both. */
export function useActiveFieldScroll(activeField: KeypadField): ActiveFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [fieldsBottom, setFieldsBottom] = useState(0);
  const offset = activeField === 'quantity' ? Math.max(0, fieldsBottom - viewportHeight) : 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  }, [activeField, offset]);

  return {
    scrollViewRef,
    handleViewportLayout: ({ nativeEvent: { layout } }) => setViewportHeight(layout.height),
    handleFieldsLayout: ({ nativeEvent: { layout } }) => setFieldsBottom(layout.y + layout.height),
  };
}
