import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMotionDuration } from './components/ui/useMotionDuration';
import type { Routes } from './navigation/routes';
import { BackupScreen } from './screens/backup/BackupScreen';
import { MaterialFormScreen } from './screens/materials/MaterialFormScreen';
import { MaterialScreen } from './screens/materials/MaterialScreen';
import { PrivacyScreen } from './screens/pages/PrivacyScreen';
import { ViewerScreen } from './screens/photos/ViewerScreen';
import { ProjectFormScreen } from './screens/projects/ProjectFormScreen';
import { ProjectScreen } from './screens/projects/ProjectScreen';
import { ProjectsScreen } from './screens/projects/ProjectsScreen';
import { PurchaseScreen } from './screens/purchases/PurchaseScreen';
import { PurchasesScreen } from './screens/purchases/PurchasesScreen';
import { CalculationScreen } from './screens/quotes/CalculationScreen';
import { QuoteFormScreen } from './screens/quotes/QuoteFormScreen';
import { palettes, type Palette } from './theme/tokens';
import { usePalette } from './theme/usePalette';

const Stack = createNativeStackNavigator<Routes>();

const themeOf = (palette: Palette): Theme => ({
  dark: palette === palettes.dark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: palette.accent,
    background: palette.page,
    card: palette.card,
    text: palette.ink,
    border: palette.divider,
    notification: palette.danger,
  },
});

/** `getComponent` leaves a screen's code unloaded until it first opens. */
export function Navigator() {
  const palette = usePalette();
  const animation = useMotionDuration() > 0 ? 'default' : 'none';
  return (
    <NavigationContainer
      theme={themeOf(palette)}

      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Projects" getComponent={() => ProjectsScreen} />
        <Stack.Screen name="ProjectForm" getComponent={() => ProjectFormScreen} />
        <Stack.Screen name="Project" getComponent={() => ProjectScreen} />
        <Stack.Screen name="MaterialForm" getComponent={() => MaterialFormScreen} />
        <Stack.Screen name="Material" getComponent={() => MaterialScreen} />
        <Stack.Screen name="QuoteForm" getComponent={() => QuoteFormScreen} />
        <Stack.Screen name="Calculation" getComponent={() => CalculationScreen} />
        <Stack.Screen name="Purchases" getComponent={() => PurchasesScreen} />
        <Stack.Screen name="Purchase" getComponent={() => PurchaseScreen} />
        <Stack.Screen
          name="Viewer"
          getComponent={() => ViewerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
