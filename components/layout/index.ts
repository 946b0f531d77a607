export { DrawerMenu } from './DrawerMenu';
export { ListScreen } from './ListScreen';
export { LoadMoreButton } from './LoadMoreButton';
export { goBack, OpenMenuContext } from './navigation';
export { PageBackground } from './PageBackground';
export { QueryPlaceholder } from './QueryPlaceholder';
export { PlaceholderScreen, Screen, ScrollToViewContext, type ScreenProps } from './Screen';
export { SectionPlaceholder } from './SectionPlaceholder';
