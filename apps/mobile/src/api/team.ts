import type { HttpClient } from "./httpClient";
import type { Schemas, TeamMember, User } from "./types";

export interface TeamApi {
  listUsers(): Promise<TeamMember[]>;
  createUser(user: Schemas["UserInput"]): Promise<User>;
  updateUser(userId: string, change: Schemas["UserChanges"]): Promise<User>;
  /** Moves a disabled member's open quotations and their customers to a colleague. */
  transferQuotations(
    userId: string,
    transfer: Schemas["TransferInput"],
  ): Promise<Schemas["TransferResult"]>;
}

export function createTeamApi(http: HttpClient): TeamApi {
  return {
    listUsers: () => http.get("/users"),
    createUser: (user) => http.post("/users", user),
    updateUser: (userId, change) => http.patch(`/users/${userId}`, change),
    transferQuotations: (userId, transfer) => http.post(`/users/${userId}/transfer`, transfer),
  };
}
