import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Suspense, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {Card} from '../components/Card';
import {ErrorState} from '../components/ErrorState';
import {ScreenLayout} from '../components/layout/ScreenLayout';
import type {ScreenDefinition} from '../core/AppFeature';
import {useLayout} from '../hooks/useLayout';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {addParamsHistory} from './paramsHistory';

interface ScreenStackProps {
  screens: readonly (Pick<ScreenDefinition, 'component'> & {
    name: string;
    title?: string;
  })[];
}

const Stack = createNativeStackNavigator();

function ScreenError({error, resetErrorBoundary}: FallbackProps) {
  return (
    <ScreenLayout>
      <Card>
        <ErrorState error={error} onRetry={resetErrorBoundary} />
      </Card>
    </ScreenLayout>
  );
}

function renderScreenBoundary({
  children,
  route,
}: {
  children: ReactElement;
  route: {params?: object};
}) {
  return (
    <ErrorBoundary FallbackComponent={ScreenError} resetKeys={[route.params]}>
      <Suspense fallback={<ScreenLayout isLoading isScrollable={false} />}>
        {children}
      </Suspense>
    </ErrorBoundary>
  );
}

/** A native stack in which each screen has its own loading and error boundary. */
export function ScreenStack({screens}: ScreenStackProps) {
  const {isWide} = useLayout();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      UNSTABLE_router={addParamsHistory}
      screenLayout={renderScreenBoundary}
      screenOptions={{
        headerShown: false,
        animation: isWide || isMotionReduced ? 'none' : 'default',
      }}>
      {screens.map(({name, title, component}) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{title}}
        />
      ))}
    </Stack.Navigator>
  );
}
