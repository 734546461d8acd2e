import { useCallback } from "react";
import { useWorkspace, useWorkspaceSelector } from "./useWorkspace";

type SetLocalValue<Value> = (
  update: Value | undefined | ((previous: Value) => Value | undefined),
) => Promise<void>;

/** A per-user value that is stored on this device only. Setting undefined removes it. */
export function useLocalValue<Value>(
  key: string,
  defaultValue: Value,
): [Value, SetLocalValue<Value>] {
  const workspace = useWorkspace();
  const value = useWorkspaceSelector(() => workspace.getLocalValue<Value>(key));
  const setValue = useCallback<SetLocalValue<Value>>(
    (update) =>
      workspace.setLocalValue<Value>(key, (previous = defaultValue) =>
        update instanceof Function ? update(previous) : update,
      ),
    [workspace, key, defaultValue],
  );
  return [value === undefined ? defaultValue : value, setValue];
}
