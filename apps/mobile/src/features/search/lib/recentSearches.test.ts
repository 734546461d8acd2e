import { addRecentQuery } from "./recentSearches";

it("moves a repeated query to the front", () => {
  expect(addRecentQuery(["pendant", "COB", "bollard"], " cob ")).toEqual([
    "cob",
    "pendant",
    "bollard",
  ]);
});

it("replaces the latest query with its continuation", () => {
  expect(addRecentQuery(["brass wall", "cob"], "brass wall light")).toEqual([
    "brass wall light",
    "cob",
  ]);
});

it("keeps six queries", () => {
  expect(addRecentQuery([..."abcdef"], "g")).toEqual([..."gabcde"]);
});
