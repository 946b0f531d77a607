import { readdirSync } from 'node:fs';
import path from 'node:path';
import { SCREENS } from './screens';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');
const NON_SCREEN_FILE_NAMES = ['_layout.tsx', '+native-intent.tsx'];

export function listRouteFiles(): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.tsx') && !NON_SCREEN_FILE_NAMES.includes(path.basename(file)),
  );
}

function matchesRoute(routeFile: string, screenPath: string): boolean {
  const routeSegments = routeFile
    .replace(/\.tsx$/, '')
    .split(path.sep)
    .filter((segment) => !segment.startsWith('(') && segment !== 'index');
  const pathSegments = screenPath.replace(/\?.*/, '').split('/').filter(Boolean);
  return (
    routeSegments.length === pathSegments.length &&
    routeSegments.every(
      (segment, index) => segment.startsWith('[') || segment === pathSegments[index],
    )
  );
}

/** As in Expo Router, a static route takes precedence over a dynamic one. */
export function resolveRouteFile(routeFiles: string[], screenPath: string): string {
  const matches = routeFiles.filter((file) => matchesRoute(file, screenPath));
  return matches.find((file) => !file.includes('[')) ?? matches[0] ?? '+not-found.tsx';
}

/** The route files under app/ that no entry of SCREENS opens. */
export function listUncapturedRouteFiles(): string[] {
  const routeFiles = listRouteFiles();
  const capturedFiles = SCREENS.map((screen) => resolveRouteFile(routeFiles, screen.path));
  return routeFiles.filter((file) => !capturedFiles.includes(file));
}
