import { createFakeBackend } from "@dev/fake-api/backend";
import { buildCustomer, buildQuotation, buildQuoteItem, MEMBER } from "@dev/fake-api/builders";
import { createFakeApi } from "@dev/fake-api/createFakeApi";
import { signInDevice } from "@dev/fake-api/signInDevice";
import { createFakeDevice } from "@dev/testing/createFakeDevice";
import { openWorkspace } from "@/features/sync/lib/workspace";
import { stepItemQty } from "./itemEdits";
import { createQuotationActions } from "./quotationActions";
import { getWorkingCopy } from "./workingCopy";

const customer = buildCustomer();
const item = buildQuoteItem({ qty: 2 });
const viewed = buildQuotation({
  customerId: customer.id,
  items: [item],
  state: "viewed",
  shareToken: "token",
  openCount: 3,
  lastOpenedAt: "2026-12-01T00:00:00Z",
  validUntil: "2026-12-15",
});

async function openPhone(
  backend = createFakeBackend({ customers: [customer], quotations: [viewed] }),
) {
  const api = createFakeApi(backend);
  const device = createFakeDevice();
  await signInDevice(api, device);
  const workspace = await openWorkspace({ api, device, userId: MEMBER.id });
  const actions = createQuotationActions({
    workspace,
    user: MEMBER,
    createUuid: device.createUuid,
  });
  const stepQty = (increment) =>
    actions.editItems(viewed.id, (items) => stepItemQty(items, item.id, increment));
  return { backend, workspace, actions, stepQty };
}

// It is already 1 January 2027 in India.
beforeEach(() =>
  jest.useFakeTimers({ now: new Date("2026-12-31T19:00:00Z"), advanceTimers: true }),
);
afterEach(() => jest.useRealTimers());

describe("createDraft", () => {
  it("takes the year, validity and terms from the company", async () => {
    const { actions } = await openPhone();

    expect(await actions.createDraft()).toMatchObject({
      number: "Q-2027-SM0001",
      validUntil: "2027-01-16",
      terms: "50% advance with the order.",
      customerId: null,
    });
  });

  it("gives concurrent drafts different numbers", async () => {
    const { actions } = await openPhone();

    const drafts = await Promise.all([actions.createDraft(), actions.createDraft()]);

    expect(drafts.map(({ number }) => number)).toEqual(["Q-2027-SM0001", "Q-2027-SM0002"]);
  });

  it("does not reuse the number of a deleted draft", async () => {
    const { actions } = await openPhone();
    await actions.deleteDraft((await actions.createDraft()).id);

    expect((await actions.createDraft()).number).toBe("Q-2027-SM0002");
  });

  it("creates nothing for 501 items", async () => {
    const { actions, workspace } = await openPhone();

    await expect(actions.createDraft({ items: Array(501).fill(item) })).rejects.toThrow("500");

    expect(workspace.getDocuments("quotations")).toHaveLength(1);
  });
});

describe("copyToDraft", () => {
  it("makes a draft with a new number and date, and no link or engagement", async () => {
    const { actions } = await openPhone();

    expect(await actions.copyToDraft(viewed)).toMatchObject({
      state: "draft",
      number: "Q-2027-SM0001",
      validUntil: "2027-01-16",
      customerId: customer.id,
      grandTotal: 2360,
      shareToken: null,
      openCount: 0,
      lastOpenedAt: null,
    });
  });

  it("gives the copy and its items new ids", async () => {
    const { actions } = await openPhone();

    const draft = await actions.copyToDraft(viewed);

    expect(draft.id).not.toBe(viewed.id);
    expect(draft.items[0].id).not.toBe(item.id);
  });

  it("leaves out a customer that the member no longer has", async () => {
    const { actions } = await openPhone();

    const draft = await actions.copyToDraft({ ...viewed, customerId: "transferred" });

    expect(draft.customerId).toBeNull();
  });
});

describe("working copy", () => {
  it("receives the items that are appended to a shared quotation", async () => {
    const { actions, workspace } = await openPhone();

    await actions.appendItems(viewed.id, [buildQuoteItem()]);

    expect(getWorkingCopy(workspace, viewed.id).content.items).toHaveLength(2);
    expect(workspace.getDocument("quotations", viewed.id).items).toHaveLength(1);
  });

  it("is removed when the edits cancel out", async () => {
    const { workspace, stepQty } = await openPhone();

    await stepQty(1);
    await stepQty(-1);

    expect(getWorkingCopy(workspace, viewed.id)).toBeUndefined();
  });

  it("keeps an edit that arrives during the save", async () => {
    const { actions, workspace, stepQty } = await openPhone();
    await stepQty(1);

    await Promise.all([actions.saveWorkingCopy(viewed.id), stepQty(1)]);

    expect(workspace.getDocument("quotations", viewed.id).items).toMatchObject([{ qty: 3 }]);
    expect(getWorkingCopy(workspace, viewed.id).content.items).toMatchObject([{ qty: 4 }]);
  });

  it("keeps another phone's newer edit as an earlier version when it is saved", async () => {
    const first = await openPhone();
    const second = await openPhone(first.backend);
    await first.stepQty(1);
    await second.stepQty(5);
    await second.actions.saveWorkingCopy(viewed.id);
    await second.workspace.syncNow();
    await first.workspace.syncNow();

    await first.actions.saveWorkingCopy(viewed.id);
    await first.workspace.syncNow();

    expect(first.backend.versionsByQuotationId.get(viewed.id)).toContainEqual(
      expect.objectContaining({ reason: "conflict", grandTotal: 8260 }),
    );
  });
});

describe("changeState", () => {
  it("dates the change without marking the content as edited", async () => {
    const { actions, workspace } = await openPhone();

    await actions.changeState(viewed.id, "won");

    expect(workspace.getDocument("quotations", viewed.id)).toMatchObject({
      state: "won",
      stateChangedAt: expect.stringMatching(/^2026-12-31T19:00/),
      updatedAt: viewed.updatedAt,
    });
  });

  it("refuses a draft without a customer", async () => {
    const { actions } = await openPhone();
    const draft = await actions.createDraft({ items: [item] });

    await expect(actions.changeState(draft.id, "won")).rejects.toThrow("needs a customer");
  });
});

describe("deleteDraft", () => {
  it("refuses a quotation that was sent", async () => {
    const { actions } = await openPhone();

    await expect(actions.deleteDraft(viewed.id)).rejects.toThrow("mark it as lost");
  });
});
