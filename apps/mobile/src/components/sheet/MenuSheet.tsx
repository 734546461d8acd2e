import { useEffect, useRef } from "react";
import { RowGroup } from "@/components/Card";
import type { IconSource } from "@/components/Icon";
import { showErrorToast } from "@/components/overlay/toasts";
import { Row } from "@/components/Row";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import type { PressAction } from "@/components/usePressAction";

/** iOS cannot present a modal in the frame in which another is dismissed. */
const ACTION_DELAY_MS = 60;

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconSource;
  isDestructive?: boolean;
  onPress: PressAction;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
  /** Must unmount the sheet. */
  onClose: () => void;
}

/** A list of actions. Choosing one closes the sheet, then runs it. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps) {
  const selectedAction = useRef<PressAction | null>(null);

  // The delay starts on unmount, so that a slow render does not use it up.
  useEffect(
    () => () => {
      const action = selectedAction.current;
      if (action) {
        setTimeout(() => Promise.resolve().then(action).catch(showErrorToast), ACTION_DELAY_MS);
      }
    },
    [],
  );

  function selectAction(action: MenuAction): void {
    selectedAction.current = action.onPress;
    sheetProps.onClose();
  }

  return (
    <ModalSheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            description={action.description}
            icon={action.icon}
            tone={action.isDestructive ? "error" : "primary"}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
