import type { Context, Hono } from "hono";
import type { ApiSlices } from "@/api/api";
import type { FakeBackend } from "../backend";

interface FakeEnvironment {
  Variables: {
    /** The fake slices, acting as the request's user. */
    api: ApiSlices;
    backend: FakeBackend;
  };
}

export type FakeApp = Hono<FakeEnvironment>;

export type FakeRequestContext = Context<FakeEnvironment>;
