import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type UseComposerInput = (input: RefObject<TextInput | null>, text: string, send: () => void) => TextInputProps;

/** A phone's field grows by itself, and its return key starts a new line. */
export const useComposerInput: UseComposerInput = () => ({ textAlignVertical: 'center' });
