import { type Control, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { CompanyFormInput, CompanyFormOutput } from "@/features/company/lib/companyForm";
import { MediaImage } from "@/features/media/components/MediaImage";
import { joinDetails } from "@/lib/text";

interface BrandingPreviewProps {
  control: Control<CompanyFormInput, unknown, CompanyFormOutput>;
}

/** The letterhead, updated as the admin types. */
export function BrandingPreview({ control }: BrandingPreviewProps) {
  const { name, logoUrl, address, phone, email, gstin } = useWatch({ control });
  const lines = [address, joinDetails([phone, email]), gstin && `GSTIN ${gstin.toUpperCase()}`];
  const details = lines.filter(Boolean).join("\n");
  return (
    <Card accessible className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        {logoUrl ? (
          <MediaImage
            url={logoUrl}
            size="thumbnail"
            contentFit="contain"
            className="h-12 w-12 rounded-xl"
            style={{ backgroundColor: "#FFFFFF" }}
          />
        ) : null}
        <Text
          variant="wordmark"
          tone={name ? "primary" : "secondary"}
          className="flex-1"
          style={{ fontSize: 28, lineHeight: 32, letterSpacing: -0.3 }}
        >
          {name || "Your company"}
        </Text>
      </View>
      <View className="h-0.5 rounded-full bg-accent-9" />
      <Text variant="caption" tone="secondary">
        {details || "Your address, contact and GSTIN appear here."}
      </Text>
    </Card>
  );
}
