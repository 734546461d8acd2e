import { type ReactNode, useEffect, useState } from "react";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useApi, useDevice } from "@/services";
import { MediaLibraryContext } from "../hooks/useMediaLibrary";
import { MediaLibrary } from "../lib/mediaLibrary";
import { startMediaSync } from "../lib/startMediaSync";

interface MediaLibraryProviderProps {
  /** Rendered while the stored images are listed. */
  fallback?: ReactNode;
  children: ReactNode;
}

export function MediaLibraryProvider({ fallback, children }: MediaLibraryProviderProps): ReactNode {
  const api = useApi();
  const { files } = useDevice();
  const workspace = useWorkspace();
  const [library, setLibrary] = useState<MediaLibrary>();

  useEffect(() => {
    void MediaLibrary.open(api, files).then(setLibrary);
  }, [api, files]);

  useEffect(
    () => library && startMediaSync(library, workspace, api.session),
    [library, workspace, api],
  );

  if (!library) return fallback;
  return <MediaLibraryContext value={library}>{children}</MediaLibraryContext>;
}
