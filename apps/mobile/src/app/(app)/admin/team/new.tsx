import { AddMemberScreen } from "@/features/team/components/AddMemberScreen";

export default AddMemberScreen;
