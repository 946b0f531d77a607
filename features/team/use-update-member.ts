import { api, useUpdateUserMutation, type UserChanges } from '@/api/generated';
import { useCurrentUser } from '@/lib/hooks/use-app';

/** Returns a function that saves changes to the user with `memberId`. */
export function useUpdateMember(memberId: string): (userChanges: UserChanges) => Promise<void> {
  const [updateUser] = useUpdateUserMutation();
  const prefetchCurrentUser = api.usePrefetch('getCurrentUser', { force: true });
  const isCurrentUser = useCurrentUser().id === memberId;
  return async (userChanges) => {
    await updateUser({ id: memberId, userChanges }).unwrap();
    // The session holds the name and role that the menu and the route guards read.
    if (isCurrentUser) prefetchCurrentUser();
  };
}
