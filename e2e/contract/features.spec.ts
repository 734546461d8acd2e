import { readFileSync } from "node:fs";
import path from "node:path";
import { DEV_DIRECTORY } from "@dev/scripts/paths";
import { expect } from "@playwright/test";
import type { LocalFile } from "@/device/types";
import { addMember, describeContract, getTimestamp, pullAll, putQuotation, test } from "./fixtures";

const PHOTO_BYTES = readFileSync(path.join(DEV_DIRECTORY, "demo/catalog/catalog/LS-DL12.jpg"));
const PHOTO: LocalFile = {
  uri: `data:image/jpeg;base64,${PHOTO_BYTES.toString("base64")}`,
  name: "photo.jpg",
  mimeType: "image/jpeg",
};

describeContract("sharing", () => {
  test("marks a quotation sent, and gives the same link again", async ({ member }) => {
    const { id } = await putQuotation(member);

    const link = await member.api.sharing.shareQuotation(id);

    expect(link.token.length).toBeGreaterThanOrEqual(22);
    expect(await member.api.sharing.shareQuotation(id)).toEqual(link);
    expect((await pullAll(member.api)).quotations).toMatchObject([
      { state: "sent", shareToken: link.token, stateChangedAt: null, version: 1 },
    ]);
  });

  test("refuses a quotation without items", async ({ member }) => {
    const { id } = await putQuotation(member, { items: [] });

    await expect(member.api.sharing.shareQuotation(id)).rejects.toMatchObject({
      status: 422,
      code: "quotation_incomplete",
    });
  });

  test("keeps the replaced content when a shared quotation changes", async ({ member }) => {
    const quotation = await putQuotation(member, { terms: "Shared" });
    await member.api.sharing.shareQuotation(quotation.id);

    await member.api.sync.putDocument("quotations", {
      ...quotation,
      terms: "Changed",
      updatedAt: getTimestamp(1),
    });

    expect(await member.api.quotations.listVersions(quotation.id)).toMatchObject([
      { reason: "sharedEdit", terms: "Shared", version: 1 },
    ]);
  });

  test("keeps the replaced content after the link was revoked", async ({ member }) => {
    const quotation = await putQuotation(member, { terms: "Shared" });
    const { token } = await member.api.sharing.shareQuotation(quotation.id);
    await member.api.sharing.revokeLink(token);

    await member.api.sync.putDocument("quotations", {
      ...quotation,
      terms: "Changed",
      updatedAt: getTimestamp(1),
    });

    expect(await member.api.quotations.listVersions(quotation.id)).toMatchObject([
      { reason: "sharedEdit", terms: "Shared" },
    ]);
  });

  test("moves a quotation to viewed on the first open", async ({ serverUrl, member }) => {
    const { id } = await putQuotation(member);
    const { token } = await member.api.sharing.shareQuotation(id);

    await fetch(`${serverUrl}/s/${token}/events`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ kind: "open" }),
    });

    expect((await member.api.engagement.getEngagement(id)).openCount).toBe(1);
    expect((await pullAll(member.api)).quotations).toMatchObject([
      { state: "viewed", openCount: 1 },
    ]);
  });

  test("lists a look-book link until it is revoked", async ({ member }) => {
    const { sharing } = member.api;
    const query = { ownerId: member.user.id, offset: 0 };
    const { products } = await pullAll(member.api);
    const productIds = products.filter(({ deleted }) => !deleted).map(({ id }) => id);
    const { token } = await sharing.shareLookbook(productIds.slice(0, 3));
    expect(await sharing.listLookbookLinks(query)).toMatchObject({ links: [{ token }] });

    await sharing.revokeLink(token);

    expect(await sharing.listLookbookLinks(query)).toMatchObject({ links: [] });
  });
});

describeContract("admin routes", () => {
  test("serve an uploaded image in every size", async ({ adminApi }) => {
    const { url, thumbnailUrl } = await adminApi.media.uploadImage(PHOTO);

    for (const imageUrl of [url, url.replace("large", "medium"), thumbnailUrl]) {
      const reply = await fetch(adminApi.resolveUrl(imageUrl));
      expect(reply.headers.get("Content-Type")).toBe("image/jpeg");
    }
  });

  test("answer a member with 403", async ({ member: { api } }) => {
    const refusal = { status: 403, code: "forbidden" };

    await expect(api.media.uploadImage(PHOTO)).rejects.toMatchObject(refusal);
    await expect(api.company.updateCompany({ name: "Renamed" })).rejects.toMatchObject(refusal);
    await expect(api.stats.getDashboard("30d")).rejects.toMatchObject(refusal);
    await expect(api.search.startReindex()).rejects.toMatchObject(refusal);
  });
});

describeContract("search and jobs", () => {
  test("Describe gives up to 12 catalog products", async ({ member: { api } }) => {
    const productIds = (await pullAll(api)).products.map(({ id }) => id);

    const hits = await api.search.searchText("recessed downlight");

    expect(hits.length).toBeLessThanOrEqual(12);
    expect(hits[0]).toMatchObject({ score: expect.any(Number) });
    expect(productIds).toEqual(expect.arrayContaining(hits.map(({ productId }) => productId)));
  });

  test("a BOQ scan is private to its owner", async ({ serverUrl, adminApi, member }) => {
    const { id } = await member.api.boq.createScan([PHOTO]);
    const colleague = await addMember(serverUrl, adminApi);

    expect(await member.api.boq.getScan(id)).toMatchObject({ id, rows: expect.any(Array) });
    await expect(colleague.api.boq.getScan(id)).rejects.toMatchObject({ status: 404 });
  });

  test("a Motion job ends as done, with a video URL", async ({ member: { api } }) => {
    const { id } = await api.motion.createJob({ offImage: PHOTO, onImage: PHOTO, durationSec: 3 });

    await expect
      .poll(() => api.motion.listJobs(), { timeout: 120_000 })
      .toMatchObject([{ id, status: "done", durationSec: 3, videoUrl: expect.any(String) }]);
  });
});
