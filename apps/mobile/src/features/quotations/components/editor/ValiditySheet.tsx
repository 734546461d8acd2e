import { Button } from "@/components/Button";
import { Chip, ChipRow } from "@/components/Chip";
import { showErrorToast } from "@/components/overlay/toasts";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { addCalendarDays, type CalendarDate, formatCalendarDate } from "@/lib/dates";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { getToday } from "../../lib/quotationActions";
import { Calendar } from "./Calendar";

const PRESET_DAY_COUNTS = [7, 15, 30, 60];

export function ValiditySheet() {
  const { quotationId, closeSheet } = useEditor();
  const { editContent } = useQuotationActions();
  const today = getToday(useWorkspace());
  const validUntil = useEditedContent(quotationId, (content) => content.validUntil);

  function selectDate(date: CalendarDate): void {
    editContent(quotationId, (content) => ({ ...content, validUntil: date })).catch(showErrorToast);
  }

  return (
    <ModalSheet
      title="Valid until"
      subtitle={`To the end of ${formatCalendarDate(validUntil)}`}
      onClose={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <ChipRow>
        {PRESET_DAY_COUNTS.map((dayCount) => {
          const date = addCalendarDays(today, dayCount);
          return (
            <Chip
              key={dayCount}
              label={`${dayCount} days`}
              isSelected={date === validUntil}
              onPress={() => selectDate(date)}
            />
          );
        })}
      </ChipRow>
      {/* The key turns the calendar to the month of a preset. */}
      <Calendar key={validUntil} value={validUntil} today={today} onChange={selectDate} />
    </ModalSheet>
  );
}
