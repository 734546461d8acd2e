import { createContext, useContext } from "react";

export type EditorSheet =
  | { kind: "menu" | "customer" | "products" | "customItem" }
  | { kind: "discount" | "validity" | "terms" | "totals" | "prices" }
  | { kind: "item"; itemId: string }
  | { kind: "room"; room: string | null };

export interface Editor {
  quotationId: string;
  isReordering: boolean;
  setIsReordering: (isReordering: boolean) => void;
  openSheet: (sheet: EditorSheet) => void;
  closeSheet: () => void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error("useEditor requires an EditorContext provider");
  return editor;
}
