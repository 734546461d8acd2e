import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { View } from "react-native";
import type { Engagement } from "@/api/engagement";
import type { Quotation } from "@/api/types";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState, ErrorState } from "@/components/EmptyState";
import { Skeleton, SkeletonRows } from "@/components/Skeleton";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import type { PressAction } from "@/components/usePressAction";
import { EngagementTiles } from "@/features/engagement/components/EngagementTiles";
import { InsightCard } from "@/features/engagement/components/InsightCard";
import { ItemRanking } from "@/features/engagement/components/ItemRanking";
import { LastKnownNotice } from "@/features/engagement/components/LastKnownNotice";
import { NotOpenedState } from "@/features/engagement/components/NotOpenedState";
import { ResponseCard } from "@/features/engagement/components/ResponseCard";
import { VisitList } from "@/features/engagement/components/VisitList";
import { useEngagement } from "@/features/engagement/hooks/useEngagement";
import { useIsViewingNow } from "@/features/engagement/hooks/useIsViewingNow";
import { useDocument } from "@/features/sync/hooks/useDocument";

interface EngagementPanelProps {
  quotationId: string;
  /** Opens the send sheet. Omit it for a quotation that the user cannot share. */
  onShare?: PressAction;
}

export function EngagementPanel({ quotationId, onShare }: EngagementPanelProps) {
  // Undefined when an admin reads a member's quotation.
  const quotation = useDocument("quotations", quotationId);
  const wasShared = !quotation || quotation.shareToken || quotation.openCount || quotation.response;
  return (
    <ScreenScrollView>
      {wasShared ? (
        <SharedPanel quotationId={quotationId} quotation={quotation} onShare={onShare} />
      ) : (
        <NoLinkState onShare={onShare} />
      )}
    </ScreenScrollView>
  );
}

function SharedPanel({
  quotationId,
  quotation,
  onShare,
}: EngagementPanelProps & { quotation: Quotation | undefined }) {
  const query = useEngagement(quotationId);
  const isAnnouncedLive = useIsViewingNow(quotationId);
  const { data: engagement, failure } = query;

  if (!engagement && failure && quotation?.openCount) {
    return (
      <View className="gap-2">
        <EngagementTiles figures={quotation} />
        <Banner
          message="Viewing time and visits need a connection."
          action={{ label: "Retry", onPress: query.refetch }}
        />
      </View>
    );
  }
  if (!engagement) {
    return failure ? <ErrorState {...failure} onRetry={query.refetch} /> : <PanelSkeleton />;
  }
  const liveVisits = query.isCurrent ? engagement.visits.filter((visit) => visit.isLive) : [];
  return (
    <>
      <LastKnownNotice query={query} />
      <PanelContent
        engagement={engagement}
        isViewingNow={isAnnouncedLive || liveVisits.length > 0}
        liveVisitIds={liveVisits.map(({ id }) => id)}
        onShare={onShare}
      />
    </>
  );
}

interface PanelContentProps {
  engagement: Engagement;
  isViewingNow: boolean;
  liveVisitIds: string[];
  onShare?: PressAction;
}

function PanelContent({ engagement, isViewingNow, liveVisitIds, onShare }: PanelContentProps) {
  const { openCount, response, linkCreatedAt } = engagement;
  if (openCount === 0 && !response) {
    return linkCreatedAt ? (
      <NotOpenedState engagement={engagement} linkCreatedAt={linkCreatedAt} onShare={onShare} />
    ) : (
      <NoLinkState onShare={onShare} />
    );
  }
  return (
    <>
      <View className="gap-2">
        {!linkCreatedAt && <Banner message="The link is turned off. These figures are kept." />}
        <InsightCard engagement={engagement} isViewingNow={isViewingNow} />
        {response && (
          <ResponseCard response={response} isOutdated={engagement.isResponseOutdated} />
        )}
        {openCount > 0 && <EngagementTiles figures={engagement} />}
      </View>
      {openCount > 0 && <ItemRanking items={engagement.items} />}
      {openCount > 0 && <VisitList engagement={engagement} liveVisitIds={liveVisitIds} />}
    </>
  );
}

function NoLinkState({ onShare }: { onShare?: PressAction }) {
  return (
    <EmptyState
      icon={LinkIcon}
      title="No link yet"
      message="Share a link to see when your client opens it and which lights they look at."
    >
      {onShare && <Button label="Share link" icon={LinkIcon} onPress={onShare} />}
    </EmptyState>
  );
}

function PanelSkeleton() {
  return (
    <>
      <View className="gap-2">
        <Skeleton className="h-24 rounded-2xl" />
        {["counts", "dates"].map((row) => (
          <View key={row} className="flex-row gap-2">
            <Skeleton className="h-[68px] flex-1 rounded-2xl" />
            <Skeleton className="h-[68px] flex-1 rounded-2xl" />
          </View>
        ))}
      </View>
      <SkeletonRows />
    </>
  );
}
