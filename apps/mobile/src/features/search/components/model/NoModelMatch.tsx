import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { EmptyState } from "@/components/EmptyState";
import { SkeletonRows } from "@/components/Skeleton";

export function NoModelMatch({ isPending }: { isPending: boolean }) {
  if (isPending) return <SkeletonRows rowCount={2} />;
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No such model"
      message="Check the number, or type a word from the product's name."
    />
  );
}
