import type { LocalFile } from "@/device/types";
import { useLocalValue } from "@/features/sync/hooks/useLocalValue";
import { useDevice } from "@/services";
import { EMPTY_DRAFT, type FrameName, type MotionDraft } from "../lib/draft";

export function useMotionDraft() {
  const { files, createUuid } = useDevice();
  const [draft, setDraft] = useLocalValue("motionDraft", EMPTY_DRAFT);

  function changeInputs(changes: Partial<MotionDraft>): Promise<void> {
    return setDraft((previous) => ({ ...previous, ...changes, jobId: null }));
  }

  function getFrame(name: FrameName): LocalFile | null {
    const path = draft[name];
    return path
      ? { uri: files.getUri("documents", path), name: `${name}.jpg`, mimeType: "image/jpeg" }
      : null;
  }

  async function deleteFrames(paths: (string | null)[]): Promise<void> {
    await Promise.all(paths.map((path) => path && files.deleteFile("documents", path)));
  }

  return {
    offFrame: getFrame("off"),
    onFrame: getFrame("on"),
    durationSec: draft.durationSec,
    jobId: draft.jobId,
    async setFrame(name: FrameName, photo: LocalFile): Promise<void> {
      // The picker's file is in the cache, which the system may clear.
      const path = `motion/${createUuid()}.jpg`;
      await files.copyFile(photo.uri, "documents", path);
      await changeInputs({ [name]: path });
      await deleteFrames([draft[name]]);
    },
    swapFrames: () => changeInputs({ off: draft.on, on: draft.off }),
    setDuration: (durationSec: number) => changeInputs({ durationSec }),
    /** Does nothing if the inputs have changed since this render. */
    attachJob: (jobId: string) =>
      setDraft((latest) => {
        const hasSameInputs =
          latest.off === draft.off &&
          latest.on === draft.on &&
          latest.durationSec === draft.durationSec;
        return hasSameInputs ? { ...latest, jobId } : latest;
      }),
    async clear(): Promise<void> {
      await setDraft(undefined);
      await deleteFrames([draft.off, draft.on]);
    },
  };
}
