export type Language = "tr" | "en";
