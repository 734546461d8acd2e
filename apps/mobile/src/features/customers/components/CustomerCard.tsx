import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { View } from "react-native";
import type { Customer } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { formatPhone } from "@/lib/phone";

const PLACEHOLDER_AVATAR = (
  <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-3">
    <Icon source={UserPlusIcon} size={22} tone="accent" />
  </View>
);

interface CustomerCardProps {
  customer: Customer | undefined;
  /** Omit it for a read-only card. */
  onPress?: () => void;
}

export function CustomerCard({ customer, onPress }: CustomerCardProps) {
  const placeholder = onPress
    ? { title: "Add customer", description: "Type a name or import from Contacts" }
    : { title: "No customer yet" };
  const content = customer
    ? { title: customer.name, description: formatPhone(customer.phone) || "No phone number" }
    : placeholder;
  return (
    <Card>
      <Row
        {...content}
        leading={
          <View className="-ml-1 py-0.5">
            {customer ? <Avatar name={customer.name} /> : PLACEHOLDER_AVATAR}
          </View>
        }
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    </Card>
  );
}
