import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { useState } from "react";
import { SearchField } from "@/components/SearchField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { EmptyCatalog } from "@/features/catalog/components/EmptyCatalog";
import { useDocuments } from "@/features/sync/hooks/useDocuments";
import { useDescribeSearch } from "../hooks/useDescribeSearch";
import { useScanSearch } from "../hooks/useScanSearch";
import { DescribeField } from "./describe/DescribeField";
import { DescribePanel } from "./describe/DescribePanel";
import { ModelPanel } from "./model/ModelPanel";
import { ScanActions } from "./scan/ScanActions";
import { ScanPanel } from "./scan/ScanPanel";

const MODES = [
  { value: "scan", label: "Scan", icon: CameraIcon },
  { value: "describe", label: "Describe", icon: ChatTextIcon },
  { value: "model", label: "Model No.", icon: HashIcon },
] as const;

type Mode = (typeof MODES)[number]["value"];

/** Holds the state of all three modes, so that switching between them loses nothing. */
export function SearchScreen() {
  const [mode, setMode] = useState<Mode>("scan");
  const scan = useScanSearch();
  const describe = useDescribeSearch();
  const [modelQuery, setModelQuery] = useState("");
  const isCatalogEmpty = useDocuments("products").length === 0;

  function renderPanel() {
    if (isCatalogEmpty) {
      return (
        <ScreenScrollView>
          <EmptyCatalog />
        </ScreenScrollView>
      );
    }
    const openModelSearch = () => setMode("model");
    switch (mode) {
      case "scan":
        return (
          <ScanPanel
            scan={scan}
            onDescribe={() => setMode("describe")}
            onSearchByModel={openModelSearch}
          />
        );
      case "describe":
        return <DescribePanel search={describe} onSearchByModel={openModelSearch} />;
      case "model":
        return <ModelPanel query={modelQuery} onChangeQuery={setModelQuery} />;
    }
  }

  return (
    <Screen
      title="Search"
      isTab
      actions={mode === "scan" && scan.selection && <ScanActions scan={scan} />}
      controls={
        <>
          <SegmentedControl label="Search by" options={MODES} value={mode} onChange={setMode} />
          {mode === "describe" && <DescribeField search={describe} />}
          {mode === "model" && (
            <SearchField
              label="Model number"
              placeholder="Model number or name"
              autoCapitalize="characters"
              autoComplete="off"
              spellCheck={false}
              value={modelQuery}
              onChangeText={setModelQuery}
            />
          )}
        </>
      }
    >
      {renderPanel()}
    </Screen>
  );
}
