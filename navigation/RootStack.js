import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useRef } from 'react';

import MatrixScreen from '../screens/MatrixScreen';
import { useLook } from '../theme/look';
import { HEADING_FONT } from '../theme/tokens';
import { t } from '../utils/i18n';
import { whenIdle } from '../utils/whenIdle';
import Scene, { PLATFORM_PAGE_OPTIONS } from './Scene';
import { openFromNotifications } from './openFromNotifications';
import { LIKELY_NEXT, PAGES, SHEETS } from './routes';

const Stack = createNativeStackNavigator();

const PRELOAD_AFTER_MS = 400;
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};
const inScene = (props) => <Scene {...props} />;

/** The one stack: the matrix, the pages pushed over it, and the sheets. */
export default function RootStack() {
  const { colors, scheme, isRtl, motionMs } = useLook();
  const navigation = useNavigationContainerRef();
  const stopOpening = useRef(null);
  useEffect(() => () => stopOpening.current?.(), []);
  useEffect(() => whenIdle(LIKELY_NEXT, PRELOAD_AFTER_MS), []);

  const theme = useMemo(() => {
    const { page, text, accent, border } = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        primary: accent,
        background: page,
        card: page,
        text,
        border,
      },
    };
  }, [colors, scheme]);

  const pageOptions = ({ route }) => ({
    title: t(`screens.${route.name}`),
    ...PLATFORM_PAGE_OPTIONS,
    animation: motionMs ? 'default' : 'none',
    contentStyle: { backgroundColor: colors.page },
    headerShadowVisible: false,
    headerTitleStyle: { fontFamily: HEADING_FONT, fontWeight: 'normal' },
    // iOS's long-press menu would leave a screen without asking about unsaved edits.
    headerBackButtonMenuEnabled: false,
  });

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onReady={() => void (stopOpening.current = openFromNotifications(navigation))}>
      <Stack.Navigator screenLayout={inScene}>
        <Stack.Screen
          name="matrix"
          component={MatrixScreen}
          options={{ title: t('screens.matrix'), headerShown: false }}
        />
        {Object.entries(PAGES).map(([name, load]) => (
          <Stack.Screen key={name} name={name} getComponent={load} options={pageOptions} />
        ))}
        {Object.entries(SHEETS).map(([name, load]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={load}
            options={{
              ...SHEET_OPTIONS,
              animation: motionMs ? 'fade' : 'none',
              animationDuration: motionMs,
            }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
