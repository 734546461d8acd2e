import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useApi } from "@/services";
import { useRecentQueries } from "./useRecentQueries";

const TYPING_DELAY_MS = 600;

export type DescribeSearch = ReturnType<typeof useDescribeSearch>;

/** Searches when typing pauses, and at once on `submit`. */
export function useDescribeSearch() {
  const api = useApi();
  const { addQuery } = useRecentQueries("describe");
  const [text, setText] = useState("");
  const [submittedText, setSubmittedText] = useState("");
  const description = text.trim() === "" ? "" : submittedText;

  useEffect(() => {
    const timer = setTimeout(() => setSubmittedText(text.trim()), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const request = useQuery({
    queryKey: ["search", "text", description],
    queryFn: ({ signal }) => api.search.searchText(description, signal),
    enabled: description !== "",
    placeholderData: (previous) => (previous?.length ? previous : undefined),
    gcTime: 0,
  });

  const hasResults = !request.isPlaceholderData && Boolean(request.data?.length);
  useEffect(() => {
    if (hasResults) addQuery(description);
  }, [hasResults, description, addQuery]);

  function submit(nextText: string): void {
    setText(nextText);
    setSubmittedText(nextText.trim());
  }

  return {
    text,
    description,
    request,
    submit,
    editText: (nextText: string) => (nextText === "" ? submit("") : setText(nextText)),
  };
}
