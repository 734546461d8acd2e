import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { getErrorMessage, isConnectionError } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CardSegment } from "@/components/Card";
import { EmptyState, ErrorState } from "@/components/EmptyState";
import { SkeletonRows } from "@/components/Skeleton";
import { Screen } from "@/components/screen/Screen";
import { ScreenList } from "@/components/screen/ScreenList";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { LookbookLinkRow } from "@/features/sharing/components/LookbookLinkRow";
import { useLookbookLinks } from "@/features/sharing/hooks/useLookbookLinks";
import { navigateFromSheet } from "@/lib/navigation";

/** `memberId` lets an admin manage a colleague's links. */
export function SharedLinksScreen({ memberId }: { memberId?: string }) {
  const user = useCurrentUser();
  return (
    <Screen title="Shared links" subtitle="Look-books and product pages">
      <LinkList ownerId={memberId ?? user.id} />
    </Screen>
  );
}

function LinkList({ ownerId }: { ownerId: string }) {
  const { data: links, error, refetch, hasNextPage, fetchNextPage } = useLookbookLinks(ownerId);

  if (!links) {
    return (
      <ScreenScrollView>
        {error ? (
          <ErrorState
            isOffline={isConnectionError(error)}
            message={
              isConnectionError(error) ? "Connect to see the shared links." : getErrorMessage(error)
            }
            onRetry={refetch}
          />
        ) : (
          <SkeletonRows />
        )}
      </ScreenScrollView>
    );
  }
  if (links.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={LinkIcon}
          title="No shared links"
          message="Share a light from its spec sheet, or several from the basket. You can turn those links off here."
        >
          <Button label="Browse the catalog" onPress={() => navigateFromSheet("/catalog")} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      data={links}
      keyExtractor={(link) => link.token}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={
        error && (
          <Banner
            message="This list may be out of date."
            action={{ label: "Retry", onPress: refetch }}
          />
        )
      }
      ListHeaderComponentStyle={error ? { marginBottom: 12 } : undefined}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === links.length - 1}>
          <LookbookLinkRow link={item} onRevoked={refetch} />
        </CardSegment>
      )}
    />
  );
}
