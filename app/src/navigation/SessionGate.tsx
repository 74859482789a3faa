import { isRetryable, type User } from '@bulbit/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { ResourceView, Screen } from '../components/ui';
import { useProfileLanguageSync } from '../hooks/account/useProfileLanguageSync';
import { useSessionCleanup } from '../hooks/auth/useSessionCleanup';
import { useMessageWorker } from '../hooks/chat/useMessageWorker';
import { getData } from '../hooks/core/resource';
import { useProfile, useSessionUserId } from '../hooks/core/useSession';
import { UserContext } from '../hooks/core/useUser';
import { useUploadWorker } from '../hooks/media/useUploadWorker';
import { usePushListener } from '../hooks/notification/usePushListener';
import { usePendingPushRevocation } from '../hooks/notification/useUnregisterPush';
import { RootNavigator } from './RootNavigator';
import type { Audience } from './routeDefinition';

function getAudience(userId: string | null, user: User | null): Audience {
  if (!userId) return 'signed_out';
  if (!user) return 'signing_up';
  return user.suspended_at === null && user.deletion_requested_at === null ? user.role : 'restricted';
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { retry: (count, error) => count < 1 && isRetryable(error) } },
  });
}

/** The work that goes on behind every screen of a signed-in user. */
function BackgroundWorkers(): null {
  useUploadWorker();
  useMessageWorker();
  usePushListener();
  useProfileLanguageSync();
  return null;
}

function Session({ userId }: { userId: string | null }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const profile = useProfile(userId);
  usePendingPushRevocation(userId === null);
  useSessionCleanup(userId, getData(profile));
  useEffect(() => {
    hideSplashScreen();
    return () => queryClient.clear();
  }, [queryClient]);

  if (profile.status !== 'ready') {
    return (
      <Screen>
        <ResourceView resource={profile} />
      </Screen>
    );
  }

  const audience = getAudience(userId, profile.data);
  return (
    <QueryClientProvider client={queryClient}>
      <UserContext value={profile.data}>
        <RootNavigator key={audience} audience={audience}>
          {audience === profile.data?.role && <BackgroundWorkers />}
        </RootNavigator>
      </UserContext>
    </QueryClientProvider>
  );
}

/** Gives each user a new tree, so that no screen state or cached read passes from one user to the next. */
export function SessionGate(): ReactElement | null {
  const userId = useSessionUserId();
  return userId === undefined ? null : <Session key={userId} userId={userId} />;
}
