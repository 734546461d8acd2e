import { ApiError, createNetworkError } from "./errors";
import { createTokenSession } from "./session";

function createSignedInSession(requestToken = jest.fn(async () => ({ token: "fresh" }))) {
  const session = createTokenSession(requestToken);
  const events = [];
  session.subscribe((event) => events.push(event));
  session.setTokens({ token: "expired", refreshToken: "refresh" });
  return { session, events, requestToken };
}

async function acceptFreshToken(token) {
  if (token === "expired") throw new ApiError(401, "token_expired", "Expired.");
  return token;
}

it("refreshes once for concurrent requests with an expired token", async () => {
  const { session, requestToken } = createSignedInSession();

  const replies = await Promise.all([1, 2, 3].map(() => session.authorize(acceptFreshToken)));

  expect(replies).toEqual(["fresh", "fresh", "fresh"]);
  expect(requestToken).toHaveBeenCalledTimes(1);
});

it("keeps the session when the refresh gets no reply", async () => {
  const { session, events } = createSignedInSession(
    jest.fn().mockRejectedValue(createNetworkError()),
  );

  await expect(session.authorize(acceptFreshToken)).rejects.toMatchObject({ status: 0 });

  expect(events).toEqual([]);
});

it.each([
  [401, "unauthorized", [{ kind: "ended", reason: "expired" }]],
  [403, "access_removed", [{ kind: "ended", reason: "disabled" }]],
  [401, "reauthentication_required", []],
  [401, "token_expired", [expect.objectContaining({ kind: "refreshed" })]],
  [403, "forbidden", []],
])("handles %i %s", async (status, code, expectedEvents) => {
  const { session, events } = createSignedInSession();
  const error = new ApiError(status, code, "Refused.");

  await expect(session.authorize(() => Promise.reject(error))).rejects.toBe(error);

  expect(events).toEqual(expectedEvents);
});

it("never repeats a request with the next user's token", async () => {
  const { session, events } = createSignedInSession();

  const reply = session.authorize(acceptFreshToken);
  session.setTokens({ token: "next-user", refreshToken: "next-refresh" });

  expect(await reply).toBe("fresh");
  expect(session.getToken()).toBe("next-user");
  expect(events).toEqual([]);
});
