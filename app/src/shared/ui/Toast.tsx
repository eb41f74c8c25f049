import { SECOND } from '@hereabouts/contract';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useSpoken } from './announce';
import { Text } from './Text';

const useToast = create<{ shown: { text: string } | null }>(() => ({ shown: null }));

/** A passing line about something that has happened. Errors that need action belong beside their cause. */
export const toast = (text: string) => useToast.setState({ shown: { text } });

export function ToastHost() {
  const { shown } = useToast();
  const { top } = useSafeAreaInsets();
  useSpoken(shown?.text);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: null }), 4 * SECOND);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  // Under the header, where neither the keyboard nor a sheet covers it.
  return (
    <View className="absolute inset-x-4 items-center" style={{ top: top + 64, pointerEvents: 'none' }}>
      <View className="max-w-form rounded-md bg-text px-4 py-3">
        <Text role="alert" color="page">
          {shown.text}
        </Text>
      </View>
    </View>
  );
}
