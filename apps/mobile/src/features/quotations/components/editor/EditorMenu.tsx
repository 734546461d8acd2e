import { router } from "expo-router";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { ArrowsDownUpIcon } from "phosphor-react-native/src/icons/ArrowsDownUp";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { TrophyIcon } from "phosphor-react-native/src/icons/Trophy";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { type MenuAction, MenuSheet } from "@/components/sheet/MenuSheet";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useEditedContent } from "../../hooks/useEditedContent";
import { useEditor } from "../../hooks/useEditor";
import { useEditorCommands } from "../../hooks/useEditorCommands";
import { NEXT_STATES, STATE_LABELS } from "../../lib/states";

const STATE_ACTIONS = {
  sent: { label: "Mark as sent", icon: PaperPlaneTiltIcon },
  won: { label: "Mark as won", icon: TrophyIcon },
  lost: { label: "Mark as lost", icon: XCircleIcon },
};
const REVERT_ACTION = { label: "Revert to sent", icon: ArrowCounterClockwiseIcon };

export function EditorMenu({ onShowDetails }: { onShowDetails: () => void }) {
  const { quotationId, closeSheet, openSheet, setIsReordering } = useEditor();
  const commands = useEditorCommands();
  const quotation = useDocument("quotations", quotationId);
  const itemCount = useEditedContent(quotationId, ({ items }) => items.length);
  if (!quotation) return null;

  function addItem(): void {
    onShowDetails();
    openSheet({ kind: "products" });
  }

  function startReordering(): void {
    onShowDetails();
    setIsReordering(true);
  }

  const isDraft = quotation.state === "draft";
  const actions: (MenuAction | false)[] = [
    { label: "Add item", icon: PlusIcon, onPress: addItem },
    itemCount > 1 && { label: "Reorder items", icon: ArrowsDownUpIcon, onPress: startReordering },
    // The footer offers these two, except on the Engagement tab and during unsaved edits.
    !isDraft && { label: "Share link", icon: LinkIcon, onPress: commands.shareLink },
    !isDraft && { label: "Export PDF", icon: FilePdfIcon, onPress: commands.exportPdf },
    ...NEXT_STATES[quotation.state].map((state) => ({
      ...(state === "sent" && !isDraft ? REVERT_ACTION : STATE_ACTIONS[state]),
      onPress: () => commands.markAs(state),
    })),
    { label: "Duplicate", icon: CopyIcon, onPress: commands.duplicate },
    quotation.earlierVersionCount > 0 && {
      label: "Earlier versions",
      icon: ClockCounterClockwiseIcon,
      onPress: () => router.navigate(`/quotation/${quotationId}/versions`),
    },
    isDraft && {
      label: "Delete draft",
      icon: TrashIcon,
      isDestructive: true,
      onPress: commands.deleteDraft,
    },
  ];
  return (
    <MenuSheet
      title={quotation.number}
      subtitle={STATE_LABELS[quotation.state]}
      actions={actions.filter((action) => action !== false)}
      onClose={closeSheet}
    />
  );
}
