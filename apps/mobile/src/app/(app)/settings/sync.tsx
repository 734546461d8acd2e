import { SyncStatusScreen } from "@/features/settings/components/SyncStatusScreen";

export default SyncStatusScreen;
