import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ROUTES } from '@/constants/routes';
import { useAppSelector } from '@/lib/hooks/use-app';
import { MessagePage } from '../components/MessagePage';

export function NotFoundScreen(): ReactElement {
  const isCoordinator = useAppSelector((state) => state.session.user?.role === 'coordinator');
  const startRoute = isCoordinator ? ROUTES.home : ROUTES.dashboard;
  return (
    <MessagePage
      icon="compass-outline"
      title="We can't find that page"
      message="The link may be old or incomplete."
      action={{ label: 'Go to the start', onPress: () => router.replace(startRoute) }}
    />
  );
}
