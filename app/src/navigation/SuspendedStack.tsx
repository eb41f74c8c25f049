import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DeleteAccountScreen } from '@/features/preferences/DeleteAccountScreen';
import { SupportScreen } from '@/features/preferences/SupportScreen';
import { SuspendedScreen } from '@/features/sign-in/SuspendedScreen';
import type { StackParams } from '@/shared/routes';
import { navigationTheme, useTheme } from '@/shared/theme';

const Stack = createNativeStackNavigator<Pick<StackParams, 'Support' | 'DeleteAccount'> & { Suspended: undefined }>();

/** All that a suspended account can do. It leaves the address alone, so a restored account is back where it was. */
export function SuspendedStack() {
  const theme = useTheme();
  return (
    <NavigationContainer theme={navigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Suspended" component={SuspendedScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
