import { randomUUID } from "node:crypto";
import { buildProduct, buildQuotation, buildQuoteItem } from "@dev/fake-api/builders";
import { expect } from "@playwright/test";
import { addMember, describeContract, getTimestamp, pullAll, putQuotation, test } from "./fixtures";

describeContract("writing a quotation", () => {
  test("recalculates the totals and ignores server-owned fields", async ({ member }) => {
    const items = [buildQuoteItem({ qty: 2, discountPct: 10 })];

    const stored = await putQuotation(member, {
      items,
      grandTotal: 1,
      shareToken: "forged",
      openCount: 9,
    });

    expect(Object.keys(stored).sort()).toEqual(Object.keys(buildQuotation()).sort());
    expect(stored).toMatchObject({
      items,
      ownerId: member.user.id,
      version: 1,
      grandTotal: 2124,
      shareToken: null,
      openCount: 0,
    });
  });

  test("suffixes a number that is taken", async ({ member }) => {
    const first = await putQuotation(member);

    expect((await putQuotation(member)).number).toBe(`${first.number}-2`);
  });

  test("changes nothing when a writeId is repeated", async ({ member }) => {
    const edit = { ...(await putQuotation(member)), terms: "First", updatedAt: getTimestamp(1) };
    const writeId = randomUUID();
    await member.api.sync.putDocument("quotations", edit, writeId);

    const reply = await member.api.sync.putDocument(
      "quotations",
      { ...edit, terms: "Second" },
      writeId,
    );

    expect(reply).toMatchObject({ terms: "First", version: 2, conflict: null });
  });

  for (const { minute, conflict, kept, replaced } of [
    { minute: 3, conflict: "won", kept: "Second", replaced: "First" },
    { minute: 1, conflict: "lost", kept: "First", replaced: "Second" },
  ]) {
    test(`keeps the other content when a conflicting write has ${conflict}`, async ({ member }) => {
      const { sync, quotations } = member.api;
      const base = await putQuotation(member);
      await sync.putDocument("quotations", { ...base, terms: "First", updatedAt: getTimestamp(2) });

      const reply = await sync.putDocument("quotations", {
        ...base,
        terms: "Second",
        updatedAt: getTimestamp(minute),
      });

      expect(reply).toMatchObject({ conflict, terms: kept, earlierVersionCount: 1 });
      expect(await quotations.listVersions(base.id)).toMatchObject([
        { reason: "conflict", terms: replaced, grandTotal: 1180 },
      ]);
    });
  }

  test("applies only the state of an unedited stale copy", async ({ member }) => {
    const base = await putQuotation(member);
    await member.api.sync.putDocument("quotations", {
      ...base,
      terms: "Newer",
      updatedAt: getTimestamp(2),
    });

    const reply = await member.api.sync.putDocument("quotations", {
      ...base,
      state: "won",
      stateChangedAt: getTimestamp(3),
    });

    expect(reply).toMatchObject({
      terms: "Newer",
      state: "won",
      conflict: null,
      earlierVersionCount: 0,
    });
  });

  test("keeps the state under a stale copy's edit", async ({ member }) => {
    const base = await putQuotation(member);
    await member.api.sync.putDocument("quotations", {
      ...base,
      state: "won",
      stateChangedAt: getTimestamp(1),
    });

    const reply = await member.api.sync.putDocument("quotations", {
      ...base,
      terms: "Edited",
      updatedAt: getTimestamp(2),
    });

    expect(reply).toMatchObject({ terms: "Edited", state: "won" });
  });

  test("clamps a future time", async ({ member }) => {
    const stored = await putQuotation(member, { updatedAt: "2150-01-01T00:00:00.000Z" });

    expect(Date.parse(stored.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  for (const { change, status, code } of [
    { change: { items: [buildQuoteItem({ qty: 0 })] }, status: 422, code: "validation_error" },
    { change: { customerId: randomUUID() }, status: 422, code: "unknown_customer" },
    {
      change: { items: [], state: "won", stateChangedAt: getTimestamp(1) },
      status: 422,
      code: "quotation_incomplete",
    },
    { change: { deleted: true, state: "sent" }, status: 409, code: "quotation_not_draft" },
  ]) {
    test(`refuses with ${code}`, async ({ member }) => {
      await expect(putQuotation(member, change)).rejects.toMatchObject({ status, code });
    });
  }

  test("is 404 for another member and 403 for an admin", async ({
    serverUrl,
    adminApi,
    member,
  }) => {
    const quotation = await putQuotation(member);
    const colleague = await addMember(serverUrl, adminApi);

    await expect(colleague.api.sync.putDocument("quotations", quotation)).rejects.toMatchObject({
      status: 404,
    });
    await expect(adminApi.sync.putDocument("quotations", quotation)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describeContract("pulling changes", () => {
  test("gives the catalog, the company and only the caller's documents", async ({
    serverUrl,
    adminApi,
    member,
  }) => {
    const quotation = await putQuotation(member);
    await putQuotation(await addMember(serverUrl, adminApi));

    const page = await pullAll(member.api);

    expect(page.quotations).toEqual([quotation]);
    expect(page.company?.timeZone).toBe("Asia/Kolkata");
    expect(Object.keys(page.products[0] ?? {}).sort()).toEqual(Object.keys(buildProduct()).sort());
  });

  test("gives only later changes, with a delete as a tombstone", async ({ member }) => {
    await putQuotation(member);
    const deleted = await putQuotation(member);
    const { cursor } = await pullAll(member.api);
    await member.api.sync.putDocument("quotations", {
      ...deleted,
      deleted: true,
      updatedAt: getTimestamp(1),
    });

    expect(await member.api.sync.getChanges(cursor)).toMatchObject({
      products: [],
      customers: [],
      quotations: [{ id: deleted.id, deleted: true }],
      hasMore: false,
      reset: false,
    });
  });

  test("answers an unknown cursor with a reset", async ({ member }) => {
    expect((await member.api.sync.getChanges("unknown")).reset).toBe(true);
  });

  test("is announced on the socket", async ({ member }) => {
    const eventNames: string[] = [];
    const closeSocket = member.api.openSocket((name) => eventNames.push(name));
    await expect.poll(() => eventNames.splice(0)).toContain("sync");

    await putQuotation(member);

    await expect.poll(() => eventNames).toContain("sync");
    closeSocket();
  });
});
