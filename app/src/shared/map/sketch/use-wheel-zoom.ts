import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from '../model/camera';

export type WheelZoom = (view: RefObject<View | null>, onZoom: ((factor: number, about: Point) => void) | null) => void;

/** Phones have no wheel. */
export const useWheelZoom: WheelZoom = () => {};
