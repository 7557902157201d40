import { matchesSearch } from "../../shared/utils/search";
import type { FaqItem } from "./useUsefulInfo";

/** Returns the items whose question matches `query`, then those that match with their answer. */
export function searchFaq(items: FaqItem[], query: string): FaqItem[] {
  const questionMatches = items.filter(({ question }) => matchesSearch(query, [question]));
  const allMatches = items.filter(({ question, answer }) =>
    matchesSearch(query, [question, answer]),
  );
  return [...new Set([...questionMatches, ...allMatches])];
}
