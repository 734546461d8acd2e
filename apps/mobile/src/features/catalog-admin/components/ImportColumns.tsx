import { useState } from "react";
import { View } from "react-native";
import type { ColumnField, ImportSettings, PriceListColumn } from "@/api/catalogAdmin";
import { RowGroup } from "@/components/Card";
import { Chip, ChipRow } from "@/components/Chip";
import { RadioRow } from "@/components/RadioRow";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { TextField } from "@/components/TextField";
import { formatQuantity, joinDetails } from "@/lib/text";
import type { OpenPriceList } from "../hooks/usePriceListImport";
import {
  assignField,
  FIELD_LABELS,
  getColumns,
  getColumnTitle,
  suggestSettings,
} from "../lib/importSettings";
import { GstRateField } from "./GstRateField";
import { ValueSuggestions } from "./ValueSuggestions";

const FIELDS = Object.keys(FIELD_LABELS) as ColumnField[];
const MAX_SAMPLE_LENGTH = 25;
const DEFAULT_FIELDS = [
  { field: "brand", setting: "defaultBrand" },
  { field: "type", setting: "defaultType" },
] as const;

/** Returns as many sample values as fit on about one line, and at least one. */
function formatSamples({ samples }: PriceListColumn): string {
  return joinDetails(
    samples.filter(
      (_, index) =>
        index === 0 || joinDetails(samples.slice(0, index + 1)).length <= MAX_SAMPLE_LENGTH,
    ),
  );
}

interface FieldSheetProps {
  column: PriceListColumn;
  selectedField: ColumnField | null;
  onSelect: (field: ColumnField | null) => void;
  onClose: () => void;
}

function FieldSheet({ column, selectedField, onSelect, onClose }: FieldSheetProps) {
  // An extra spec takes its name from the heading.
  const fields = FIELDS.filter((field) => field !== "extraSpec" || column.heading !== "");
  return (
    <ModalSheet
      title={getColumnTitle(column)}
      subtitle={joinDetails(column.samples)}
      onClose={onClose}
    >
      <RowGroup>
        {[null, ...fields].map((field) => (
          <RadioRow
            key={field ?? "none"}
            title={field ? FIELD_LABELS[field] : "Leave out"}
            description={
              field === "extraSpec" ? `Clients will see it as “${column.heading}”` : undefined
            }
            isSelected={field === selectedField}
            onSelect={() => {
              onSelect(field);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}

interface ImportColumnsProps {
  list: OpenPriceList;
  onChange: (settings: ImportSettings) => void;
}

export function ImportColumns({ list: { priceList, settings }, onChange }: ImportColumnsProps) {
  const [openIndex, setOpenIndex] = useState(-1);
  const columns = getColumns(priceList, settings.sheetIndex);
  const openColumn = columns[openIndex];
  const rowCount = priceList.sheets[settings.sheetIndex]?.rowCount ?? 0;

  function selectSheet(sheetIndex: number): void {
    if (sheetIndex === settings.sheetIndex) return;
    onChange({ ...suggestSettings(priceList, sheetIndex), defaultBrand: settings.defaultBrand });
  }

  return (
    <ScreenScrollView>
      {priceList.sheets.length > 1 && (
        <Section title="Sheet" footnote="One sheet is imported at a time.">
          <ChipRow>
            {priceList.sheets.map((sheet, index) => (
              <Chip
                key={sheet.name}
                label={sheet.name ?? ""}
                isSelected={index === settings.sheetIndex}
                onPress={() => selectSheet(index)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <Section
        title="Columns"
        detail={formatQuantity(rowCount, "row")}
        footnote="Tap a column to change where it goes."
      >
        <RowGroup>
          {columns.map((column, index) => {
            const field = settings.fields[index];
            const isEmpty = column.heading === "" && column.samples.length === 0;
            return isEmpty ? null : (
              <Row
                key={column.letter}
                title={getColumnTitle(column)}
                description={formatSamples(column)}
                value={field ? FIELD_LABELS[field] : "Left out"}
                tone={field ? "primary" : "secondary"}
                hasChevron
                onPress={() => setOpenIndex(index)}
              />
            );
          })}
        </RowGroup>
      </Section>
      {settings.fields.includes("price") && (
        <RowGroup>
          <SwitchRow
            title="Prices include GST"
            description="GST is taken off here and added back on quotations, as an MRP needs."
            value={settings.pricesIncludeGst}
            onChange={(pricesIncludeGst) => onChange({ ...settings, pricesIncludeGst })}
          />
        </RowGroup>
      )}
      <Section title="For new products" footnote="Used where the list gives none.">
        <View className="gap-3">
          {DEFAULT_FIELDS.map(({ field, setting }) => {
            const setText = (text: string) => onChange({ ...settings, [setting]: text });
            return (
              <View key={field} className="gap-1">
                <TextField
                  label={FIELD_LABELS[field]}
                  value={settings[setting]}
                  maxLength={200}
                  autoCapitalize="words"
                  onChangeText={setText}
                />
                <ValueSuggestions field={field} text={settings[setting]} onSelect={setText} />
              </View>
            );
          })}
          <GstRateField
            value={settings.defaultGstRate}
            onChange={(defaultGstRate) => onChange({ ...settings, defaultGstRate })}
          />
        </View>
      </Section>
      {openColumn && (
        <FieldSheet
          column={openColumn}
          selectedField={settings.fields[openIndex] ?? null}
          onSelect={(field) => onChange(assignField(settings, openColumn, openIndex, field))}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </ScreenScrollView>
  );
}
