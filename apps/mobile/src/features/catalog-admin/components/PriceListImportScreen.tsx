import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { FileArrowUpIcon } from "phosphor-react-native/src/icons/FileArrowUp";
import { FileXlsIcon } from "phosphor-react-native/src/icons/FileXls";
import type { ImportCounts } from "@/api/catalogAdmin";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { formatCount } from "@/lib/money";
import { navigateBack } from "@/lib/navigation";
import { formatQuantity, joinDetails } from "@/lib/text";
import { usePriceListImport } from "../hooks/usePriceListImport";
import { ImportColumns } from "./ImportColumns";
import { ImportPreviewList } from "./ImportPreviewList";

function describeLeftovers({ unchangedCount, invalidCount }: ImportCounts): string {
  return joinDetails([
    unchangedCount > 0 && `${formatCount(unchangedCount)} already up to date`,
    invalidCount > 0 && `${formatQuantity(invalidCount, "invalid row")} left out`,
  ]);
}

export function PriceListImportScreen() {
  const { step, errorMessage, chooseFile, openColumns, openPreview, importList } =
    usePriceListImport();
  useDiscardGuard(step.name === "columns" || step.name === "preview");
  const errorBanner = errorMessage ? <Banner variant="error" message={errorMessage} /> : null;

  switch (step.name) {
    case "file":
      return (
        <Screen
          title="Import a price list"
          footer={
            <>
              {errorBanner}
              <Button label="Choose a file" icon={FileArrowUpIcon} onPress={chooseFile} />
            </>
          }
        >
          <ScreenScrollView>
            <EmptyState
              icon={FileXlsIcon}
              title="Bring in a supplier's list"
              message="An Excel (.xlsx) or CSV file of up to 50,000 rows or 20 MB. You see every change before it is made."
            />
          </ScreenScrollView>
        </Screen>
      );
    case "uploading":
      return (
        <Screen title="Import a price list">
          <EmptyState
            icon={FileXlsIcon}
            title={step.fraction < 1 ? "Sending the file" : "Reading the file"}
            message={step.fileName}
          >
            <ProgressBar label="Sending the file" fraction={step.fraction} />
          </EmptyState>
        </Screen>
      );
    case "columns":
      return (
        <Screen
          title="Match columns"
          subtitle={step.list.fileName}
          actions={
            <IconButton icon={FileArrowUpIcon} label="Choose another file" onPress={chooseFile} />
          }
          footer={
            <>
              {errorBanner}
              <Button label="Preview changes" onPress={() => openPreview(step.list)} />
            </>
          }
        >
          <ImportColumns
            list={step.list}
            onChange={(settings) => openColumns({ ...step.list, settings })}
          />
        </Screen>
      );
    case "preview": {
      const { counts } = step.preview;
      const productCount = counts.newCount + counts.changedCount;
      const leftovers = describeLeftovers(counts);
      return (
        <Screen
          title="Review changes"
          subtitle={step.list.fileName}
          onBack={() => openColumns(step.list)}
          footer={
            <>
              {errorBanner}
              {leftovers ? (
                <Text variant="caption" tone="secondary" className="text-center">
                  {leftovers}
                </Text>
              ) : null}
              <Button
                label={
                  productCount > 0
                    ? `Import ${formatQuantity(productCount, "product")}`
                    : "Nothing to import"
                }
                disabled={productCount === 0}
                onPress={() => importList(step.list)}
              />
            </>
          }
        >
          <ImportPreviewList preview={step.preview} />
        </Screen>
      );
    }
    case "done":
      return (
        <Screen title="Import a price list" footer={<Button label="Done" onPress={navigateBack} />}>
          <ScreenScrollView>
            <EmptyState
              icon={CheckCircleIcon}
              title={`${formatCount(step.counts.newCount)} added, ${formatCount(step.counts.changedCount)} updated`}
              message={describeLeftovers(step.counts) || "Your team's phones update on their own."}
            >
              {step.list.priceList.sheets.length > 1 && (
                <Button
                  label="Import another sheet"
                  variant="secondary"
                  onPress={() => openColumns(step.list)}
                />
              )}
            </EmptyState>
          </ScreenScrollView>
        </Screen>
      );
  }
}
