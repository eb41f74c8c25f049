import type { Ref } from 'react';
import type { View } from 'react-native';

/** Phones order a list's cells for screen readers by where they are drawn. */
export const useReadingOrder = (_index: number): Ref<View> => null;
