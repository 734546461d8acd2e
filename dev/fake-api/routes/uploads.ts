import type { LocalFile } from "@/device/types";
import type { FakeRequestContext } from "./types";

/** Returns the files of the multipart field `name`. Each `uri` is a `data:` URI. */
export async function readUploadedFiles(c: FakeRequestContext, name: string): Promise<LocalFile[]> {
  const body = await c.req.parseBody({ all: true });
  const files = [body[name]].flat().filter((part) => part instanceof File);
  return Promise.all(
    files.map(async (file) => ({
      name: file.name,
      mimeType: file.type,
      uri: `data:${file.type};base64,${Buffer.from(await file.arrayBuffer()).toString("base64")}`,
    })),
  );
}
