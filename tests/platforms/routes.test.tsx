// jest.config.js runs this file twice: with the iOS modules and with the Android modules.
import { screen, waitFor } from '@testing-library/react-native';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import {
  createDemoAccount,
  DEMO_TIME,
  findRecordIds,
  type RecordIds,
} from '../screenshots/demo-records';
import { listRouteFiles, resolveRouteFile } from '../screenshots/route-coverage';
import { SCREENS } from '../screenshots/screens';
import { configureServer, launchApp, server, setLaunchUrl, setTime } from '../support/render-app';

const ROUTE_FILES = listRouteFiles();

// With an empty Jest cache, loading the routes takes longer than a launch may.
const routeContext = getMockContext('./app');
routeContext.keys().forEach((key) => routeContext(key));

let recordIds: RecordIds;

configureServer({ hasDemoData: true, env: { START_TIME: DEMO_TIME } });

beforeAll(async () => {
  recordIds = await findRecordIds(server);
});
beforeEach(() => setTime(DEMO_TIME));

function findScreen(routeFile: string) {
  const definition = SCREENS.find(({ path }) => resolveRouteFile(ROUTE_FILES, path) === routeFile);
  if (!definition) throw new Error(`No entry of SCREENS opens app/${routeFile}`);
  return definition;
}

it.each(ROUTE_FILES)('opens %s from a link with no console error', async (routeFile) => {
  const { login, path } = findScreen(routeFile);
  const consoleError = jest.spyOn(console, 'error').mockClear();
  setLaunchUrl(
    `alongside://${path.replace(/:(\w+)/, (_, key: keyof RecordIds) => recordIds[key])}`,
  );

  await launchApp(login ? await createDemoAccount(server, login) : undefined);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

  expect(routerStore.getRouteInfo().segments.join('/')).toBe(
    routeFile.replace(/(\/index)?\.tsx$/, ''),
  );
  expect(screen.queryAllByText(/^(Couldn't load this|No longer available)$/).length).toBe(0);
  expect(consoleError.mock.calls).toEqual([]);
});
