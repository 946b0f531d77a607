export { CrashScreen } from './screens/CrashScreen';
export { NotFoundScreen } from './screens/NotFoundScreen';
