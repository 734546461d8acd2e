import { createNodeApi, createSignedInApi } from "@dev/headless/nodeApi";
import { expect } from "@playwright/test";
import { DEMO_ADMIN } from "../support/api";
import { addMember, describeContract, pullAll, putQuotation, test } from "./fixtures";

describeContract("sign-in", () => {
  test("ignores the case and surrounding spaces of the email", async ({ serverUrl, member }) => {
    const reply = await createNodeApi(serverUrl).auth.signIn(
      ` ${member.email.toUpperCase()} `,
      member.password,
    );

    expect(Object.keys(reply).sort()).toEqual(["expiresAt", "refreshToken", "token", "user"]);
    expect(reply.user).toEqual(member.user);
  });

  test("refuses a wrong password", async ({ serverUrl, member }) => {
    await expect(
      createNodeApi(serverUrl).auth.signIn(member.email, "wrong-password"),
    ).rejects.toMatchObject({
      status: 401,
      code: "invalid_credentials",
      message: "Incorrect email or password",
    });
  });

  test("ends the session on sign-out", async ({ serverUrl, member }) => {
    const api = createNodeApi(serverUrl);
    const tokens = await api.auth.signIn(member.email, member.password);
    api.session.setTokens(tokens);

    await api.auth.signOut(tokens.refreshToken);

    await expect(api.sync.getChanges(null)).rejects.toMatchObject({
      status: 401,
      code: "unauthorized",
    });
  });

  test("ends only the other sessions when the password changes", async ({ serverUrl, member }) => {
    const otherDevice = await createSignedInApi(serverUrl, member);

    await member.api.auth.changePassword({
      currentPassword: member.password,
      newPassword: "new-password",
    });

    await expect(otherDevice.sync.getChanges(null)).rejects.toMatchObject({ status: 401 });
    expect((await member.api.sync.getChanges(null)).user.id).toBe(member.user.id);
  });

  test("refuses a password change with a wrong current password", async ({ member }) => {
    const change = { currentPassword: "wrong-password", newPassword: "new-password" };

    await expect(member.api.auth.changePassword(change)).rejects.toMatchObject({
      status: 422,
      code: "incorrect_password",
      details: { currentPassword: [expect.any(String)] },
    });
  });

  test("stores the member's own phone number", async ({ member }) => {
    await member.api.auth.updateProfile({ phone: "98765 43210" });

    expect((await member.api.sync.getChanges(null)).user.phone).toBe("98765 43210");
  });
});

describeContract("the team", () => {
  test("is closed to members", async ({ member }) => {
    await expect(member.api.team.listUsers()).rejects.toMatchObject({
      status: 403,
      code: "forbidden",
    });
  });

  test("refuses a second member with the same email", async ({ adminApi, member }) => {
    const duplicate = {
      name: "Other",
      email: member.email,
      role: "member" as const,
      password: "long-enough",
    };

    await expect(adminApi.team.createUser(duplicate)).rejects.toMatchObject({
      status: 409,
      code: "duplicate_email",
    });
  });

  test("refuses a short password", async ({ adminApi, member }) => {
    await expect(
      adminApi.team.updateUser(member.user.id, { password: "short" }),
    ).rejects.toMatchObject({
      status: 422,
      details: { password: [expect.any(String)] },
    });
  });

  test("removes a disabled member's access at once", async ({ serverUrl, adminApi, member }) => {
    await adminApi.team.updateUser(member.user.id, { active: false });

    const refusal = { status: 403, code: "access_removed" };
    await expect(member.api.sync.getChanges(null)).rejects.toMatchObject(refusal);
    await expect(createSignedInApi(serverUrl, member)).rejects.toMatchObject(refusal);
  });

  test("lists a member with the count of open quotations", async ({ adminApi, member }) => {
    await putQuotation(member);

    expect(await adminApi.team.listUsers()).toContainEqual({
      ...member.user,
      openQuotationCount: 1,
    });
  });

  test("lets an admin read a member's quotations", async ({ adminApi, member }) => {
    const quotation = await putQuotation(member);

    expect(await adminApi.quotations.listMemberQuotations(member.user.id)).toMatchObject({
      member: member.user,
      quotations: [quotation],
      customers: [{ id: quotation.customerId }],
      nextOffset: null,
    });
  });

  test("transfers a disabled member's open quotations", async ({ serverUrl, adminApi, member }) => {
    const colleague = await addMember(serverUrl, adminApi);
    const quotation = await putQuotation(member);
    const { cursor } = await pullAll(member.api);
    await adminApi.team.updateUser(member.user.id, { active: false });

    const result = await adminApi.team.transferQuotations(member.user.id, {
      toUserId: colleague.user.id,
    });

    expect(result).toEqual({ quotationCount: 1, customerCount: 1 });
    expect((await pullAll(colleague.api)).quotations).toMatchObject([
      { id: quotation.id, ownerId: colleague.user.id },
    ]);
    await adminApi.team.updateUser(member.user.id, { active: true });
    const { removed } = await pullAll(await createSignedInApi(serverUrl, member), cursor);
    expect(removed).toContainEqual({ type: "quotations", id: quotation.id });
  });

  test("refuses a transfer from an active member", async ({ adminApi, member }) => {
    const admin = (await adminApi.team.listUsers()).find(({ email }) => email === DEMO_ADMIN.email);

    await expect(
      adminApi.team.transferQuotations(member.user.id, { toUserId: admin?.id ?? "" }),
    ).rejects.toMatchObject({ status: 409, code: "member_active" });
  });
});
