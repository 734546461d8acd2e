import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PencilSimpleLineIcon } from "phosphor-react-native/src/icons/PencilSimpleLine";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type MenuAction, MenuSheet } from "@/components/sheet/MenuSheet";
import type { ReviewActions } from "../hooks/useReviewActions";
import type { ReviewRow } from "../lib/reviewRows";

interface RowMenuSheetProps {
  row: ReviewRow;
  index: number;
  actions: ReviewActions;
  onChooseProduct: () => void;
  onViewPage: (pageIndex: number) => void;
  onClose: () => void;
}

export function RowMenuSheet(props: RowMenuSheetProps) {
  const { row, index, actions } = props;
  const { source } = row;
  const menuActions: MenuAction[] = [
    {
      label: row.productId ? "Change product" : "Choose a product",
      icon: MagnifyingGlassIcon,
      onPress: props.onChooseProduct,
    },
  ];
  if (source && !row.isCustom) {
    menuActions.push({
      label: "Keep as a custom item",
      description: "You set its price in the quotation",
      icon: PencilSimpleLineIcon,
      onPress: () => actions.keepAsCustom(row.id),
    });
  }
  if (source) {
    menuActions.push({
      label: `See page ${source.pageIndex + 1}`,
      icon: ImageIcon,
      onPress: () => props.onViewPage(source.pageIndex),
    });
  }
  menuActions.push({
    label: "Remove row",
    icon: TrashIcon,
    isDestructive: true,
    onPress: () => actions.removeRow(row, index),
  });
  return (
    <MenuSheet
      title={`Row ${index + 1}`}
      subtitle={source?.summary}
      actions={menuActions}
      onClose={props.onClose}
    />
  );
}
