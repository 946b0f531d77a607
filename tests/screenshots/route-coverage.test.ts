import { listUncapturedRouteFiles } from './route-coverage';

test('every route file has an entry in the screen list', () => {
  expect(listUncapturedRouteFiles()).toEqual([]);
});
