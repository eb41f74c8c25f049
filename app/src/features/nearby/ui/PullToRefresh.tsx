import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/shared/theme';

/** For a list's `refreshControl`, through which Android also passes the list itself. */
export function PullToRefresh(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
