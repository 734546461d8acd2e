import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { useState } from "react";
import type { LookbookLink } from "@/api/sharing";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { getClientImageUrls } from "@/features/catalog/lib/specs";
import { MediaImage } from "@/features/media/components/MediaImage";
import { useLinkActions } from "@/features/sharing/hooks/useLinkActions";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { formatRelativeTime } from "@/lib/dates";
import { formatQuantity, joinDetails } from "@/lib/text";

interface LookbookLinkRowProps {
  link: LookbookLink;
  onRevoked: () => void;
}

export function LookbookLinkRow({ link, onRevoked }: LookbookLinkRowProps) {
  const workspace = useWorkspace();
  const firstProduct = useDocument("products", link.productIds[0]);
  const { copyLink, previewLink, revokeLink } = useLinkActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const productCount = link.productIds.length;
  const productName = firstProduct?.name ?? "A removed light";
  const title = productCount === 1 ? productName : `${productName} and ${productCount - 1} more`;
  const description = joinDetails([
    productCount === 1 ? "Product page" : `Look-book of ${formatQuantity(productCount, "light")}`,
    formatRelativeTime(link.createdAt, workspace.getNow()),
  ]);

  async function handleRevoke(): Promise<void> {
    if (await revokeLink(link)) {
      onRevoked();
    }
  }

  return (
    <>
      <Row
        title={title}
        description={description}
        leading={
          <MediaImage
            url={firstProduct && getClientImageUrls(firstProduct)[0]}
            size="thumbnail"
            className="h-12 w-12 rounded-xl"
          />
        }
        trailing={<Icon source={DotsThreeIcon} size={20} tone="secondary" weight="bold" />}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={title}
          subtitle={description}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            { label: "Copy link", icon: CopyIcon, onPress: () => copyLink(link) },
            { label: "Preview as client", icon: EyeIcon, onPress: () => previewLink(link) },
            {
              label: "Turn off link",
              icon: LinkBreakIcon,
              isDestructive: true,
              onPress: handleRevoke,
            },
          ]}
        />
      )}
    </>
  );
}
