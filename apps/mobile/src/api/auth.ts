import type { HttpClient } from "./httpClient";
import type { Transport } from "./transport";
import type { Schemas, User } from "./types";

export type PasswordChange = Schemas["PasswordChange"];
export type ProfileChange = Schemas["ProfileChanges"];

export interface AuthApi {
  signIn(email: string, password: string): Promise<Schemas["SignInReply"]>;
  signOut(refreshToken: string): Promise<void>;
  /** Rejects with code `reauthentication_required` when the last sign-in is not recent. */
  changePassword(change: PasswordChange): Promise<void>;
  reauthenticate(password: string): Promise<void>;
  updateProfile(change: ProfileChange): Promise<User>;
}

export function createAuthApi(http: HttpClient, transport: Transport): AuthApi {
  return {
    signIn: (email, password) =>
      transport({ method: "POST", url: "/auth/login", data: { email, password } }),
    signOut: (refreshToken) =>
      transport({ method: "POST", url: "/auth/logout", data: { refreshToken } }),
    changePassword: (change) => http.post("/auth/password", change),
    reauthenticate: (password) => http.post("/auth/reauthenticate", { password }),
    updateProfile: (change) => http.patch("/auth/profile", change),
  };
}
