import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";
import type { Company } from "@/api/types";
import { Button } from "@/components/Button";
import { ErrorState } from "@/components/EmptyState";
import { FormField } from "@/components/FormField";
import { showToast } from "@/components/overlay/toasts";
import { Section } from "@/components/Section";
import { SkeletonRows } from "@/components/Skeleton";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { useFormSubmit } from "@/components/useFormSubmit";
import { BrandingPreview } from "@/features/company/components/BrandingPreview";
import { LogoButtons } from "@/features/company/components/LogoButtons";
import { companyFormSchema, getCompanyFormInput } from "@/features/company/lib/companyForm";
import { useCompany } from "@/features/sync/hooks/useCompany";
import { useIsOnline } from "@/features/sync/hooks/useIsOnline";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useApi } from "@/services";

function CompanyForm({ company }: { company: Company }) {
  const api = useApi();
  const workspace = useWorkspace();
  const form = useForm({
    resolver: zodResolver(companyFormSchema),
    defaultValues: getCompanyFormInput(company),
    mode: "onTouched",
  });
  const { control } = form;
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submit = useFormSubmit(form, async (values) => {
    await api.company.updateCompany(values);
    await workspace.syncNow();
    showToast({ message: "Company saved" });
    closeScreen();
  });

  return (
    <Screen title="Company" footer={<Button label="Save" onPress={submit} />}>
      <ScreenScrollView>
        <Section title="What clients see">
          <BrandingPreview control={control} />
          <Controller
            control={control}
            name="logoUrl"
            render={({ field }) => <LogoButtons logoUrl={field.value} onChange={field.onChange} />}
          />
        </Section>
        <Section title="Details">
          <View className="gap-4">
            <FormField control={control} name="name" label="Company name" autoCapitalize="words" />
            <FormField control={control} name="address" label="Address" multiline />
            <FormField control={control} name="phone" label="Phone" inputMode="tel" />
            <FormField
              control={control}
              name="email"
              label="Email"
              inputMode="email"
              autoCapitalize="none"
            />
            <FormField
              control={control}
              name="gstin"
              label="GSTIN"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </View>
        </Section>
        <Section title="New quotations">
          <View className="gap-4">
            <FormField
              control={control}
              name="defaultValidityDays"
              label="Valid for"
              suffix="days"
              inputMode="numeric"
            />
            <FormField control={control} name="defaultTerms" label="Terms" multiline />
            <FormField
              control={control}
              name="timeZone"
              label="Time zone"
              hint="A quotation expires at midnight here."
              autoCapitalize="none"
              autoCorrect={false}
            />
          </View>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

export function CompanyScreen() {
  const company = useCompany();
  const isOnline = useIsOnline();
  const workspace = useWorkspace();
  if (company) {
    return <CompanyForm company={company} />;
  }
  return (
    <Screen title="Company">
      <ScreenScrollView>
        {isOnline ? (
          <SkeletonRows />
        ) : (
          <ErrorState
            isOffline
            message="Your company's details have not reached this phone yet."
            onRetry={() => workspace.syncNow()}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
