import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { ScreenFor } from '@/components/shell/screen';
import { useLaterCode } from '@/hooks/use-later-code';
import { startFirstReads } from '@/stores/first-reads';

/*
 * The web app comes in two parts: the screens that a visit starts on, and everything else. Expo Router's own async
 * routes would put all code that any two screens share into the first load.
 */
const firstRoutes = require.context('./app', true, /^\.\/(\(tabs\)\/)?(_layout|index|credential)\.tsx$/);

/** Written by `metro.config.js`, since listing the routes here would bundle them here. */
const routeFiles = require('./.expo/route-files.json') as string[];

function laterRoute(file: string): { default: ComponentType } {
  function LaterRoute(): ReactNode {
    return (
      <ScreenFor title="Loading" query={useLaterCode()}>
        {({ routes }) => {
          const Route = routes?.<{ default: ComponentType }>(file).default;
          return Route && <Route />;
        }}
      </ScreenFor>
    );
  }
  return { default: LaterRoute };
}

const context = Object.assign(
  (file: string) => (firstRoutes.keys().includes(file) ? firstRoutes(file) : laterRoute(file)),
  {
    keys: () => routeFiles,
    resolve: (file: string) => file,
    id: 'routes',
  },
);

void startFirstReads(location.pathname);
registerRootComponent(() => <ExpoRoot context={context} />);
