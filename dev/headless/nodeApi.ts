import type { Api } from "@/api/api";
import { createHttpApi } from "@/api/createHttpApi";

/** Returns the app's HTTP Api for Node. Files to upload must have `data:` URIs. */
export function createNodeApi(baseUrl: string): Api {
  return createHttpApi({
    baseUrl,
    files: { createUploadPart: async (file) => (await fetch(file.uri)).blob() },
  });
}

export async function createSignedInApi(
  baseUrl: string,
  { email, password }: { email: string; password: string },
): Promise<Api> {
  const api = createNodeApi(baseUrl);
  api.session.setTokens(await api.auth.signIn(email, password));
  return api;
}
