import type { ReactElement } from 'react';
import { Avatar, IconTile, type AvatarProps } from '@/components/ui';
import { useAppRuntime } from '@/lib/hooks/use-app';

interface ClientAvatarProps extends Pick<AvatarProps, 'size' | 'isOnAccent'> {
  client: { preferredName: string | null; photoUrl: string | null };
}

export function ClientAvatar({
  client: { preferredName, photoUrl },
  ...avatarProps
}: ClientAvatarProps): ReactElement {
  const { httpClient } = useAppRuntime();
  if (preferredName === null) return <IconTile name="location-outline" />;
  return (
    <Avatar
      {...avatarProps}
      name={preferredName}
      source={photoUrl ? httpClient.getAuthorizedSource(photoUrl) : undefined}
    />
  );
}
