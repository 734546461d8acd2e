import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createNodeApi } from "@dev/headless/nodeApi";
import { expect, test } from "@playwright/test";

for (const status of [200, 401, 403, 404, 502]) {
  test(`a web page with status ${status} in place of the API is a connection error`, async () => {
    const portal = createServer((_request, response) => {
      response.writeHead(status, { "Content-Type": "text/html" }).end("<h1>Wi-Fi sign-in</h1>");
    });
    await once(portal.listen(0, "127.0.0.1"), "listening");
    const api = createNodeApi(`http://127.0.0.1:${(portal.address() as AddressInfo).port}`);
    const events: unknown[] = [];
    api.session.subscribe((event) => events.push(event));
    api.session.setTokens({ token: "token", refreshToken: "refresh" });

    const error = await api.sync.getChanges(null).catch((reason) => reason);
    portal.close();

    expect(error).toMatchObject({ status: 502, code: "unavailable" });
    expect(events).toEqual([]);
  });
}
