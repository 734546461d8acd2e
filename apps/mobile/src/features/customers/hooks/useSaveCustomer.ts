import { useState } from "react";
import type { Customer } from "@/api/types";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { useWorkspace } from "@/features/sync/hooks/useWorkspace";
import { useDevice } from "@/services";
import type { CustomerFields } from "../lib/customerForm";
import { findSameCustomer } from "../lib/customerSearch";

/** Returns a function that updates `customer`, or without one creates or reuses a customer. */
export function useSaveCustomer(
  customer: Customer | undefined,
): (fields: CustomerFields) => Promise<Customer> {
  const workspace = useWorkspace();
  const user = useCurrentUser();
  const device = useDevice();
  // A retry after a failed save must not create a second customer.
  const [newCustomerId] = useState(() => device.createUuid());

  return (fields) => {
    if (customer) {
      return workspace.updateDocument("customers", customer.id, (previous) => ({
        ...previous,
        ...fields,
      }));
    }
    const sameCustomer = findSameCustomer(workspace.getDocuments("customers"), fields);
    if (sameCustomer) {
      return workspace.updateDocument("customers", sameCustomer.id, (previous) => ({
        ...previous,
        email: fields.email ?? previous.email,
        gstin: fields.gstin ?? previous.gstin,
        address: fields.address ?? previous.address,
      }));
    }
    return workspace.saveDocument("customers", {
      ...fields,
      id: newCustomerId,
      ownerId: user.id,
      version: 0,
      revision: 0,
      updatedAt: workspace.createTimestamp(),
      deleted: false,
    });
  };
}
