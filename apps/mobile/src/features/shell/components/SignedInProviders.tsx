import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { closeDialog } from "@/components/overlay/dialogs";
import { hideToast } from "@/components/overlay/toasts";
import { ScreenNoticeContext } from "@/components/screen/contexts";
import { useSession } from "@/features/auth/hooks/useSession";
import { MediaLibraryProvider } from "@/features/media/components/MediaLibraryProvider";
import { SyncNotice } from "@/features/shell/components/SyncNotice";
import { useRefetchOnReconnect } from "@/features/shell/hooks/useRefetchOnReconnect";
import { WorkspaceProvider } from "@/features/sync/components/WorkspaceProvider";

const BLANK_SCREEN = <View className="flex-1 bg-background" />;
const SYNC_NOTICE = <SyncNotice />;

function createQueryClient(): QueryClient {
  // A request fails at once when offline, so that its screen can say "Needs connection".
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: "always" },
      mutations: { networkMode: "always" },
    },
  });
}

function QueryRefetcher() {
  useRefetchOnReconnect();
  return null;
}

/** Everything here is discarded at sign-out, so the next user of the phone sees none of it. */
export function SignedInProviders({ userId, children }: { userId: string; children: ReactNode }) {
  const { updateUser } = useSession();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => () => {
      queryClient.clear();
      hideToast();
      closeDialog(false);
    },
    [queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <WorkspaceProvider userId={userId} onUser={updateUser} fallback={BLANK_SCREEN}>
        <MediaLibraryProvider fallback={BLANK_SCREEN}>
          <QueryRefetcher />
          <ScreenNoticeContext value={SYNC_NOTICE}>{children}</ScreenNoticeContext>
        </MediaLibraryProvider>
      </WorkspaceProvider>
    </QueryClientProvider>
  );
}
