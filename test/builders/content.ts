import type { Schemas } from "../../src/services/api/apiTypes";

export function buildPriceItem(
  overrides: Partial<Schemas["PriceItemRead"]> = {},
): Schemas["PriceItemRead"] {
  const { name = "Ekmeklik buğday", price = "16.4000", quotedOn = "2027-05-13" } = overrides;
  return {
    id: name,
    category: "exchange",
    name,
    unit: "kg",
    source: "Ova Borsası",
    price,
    minPrice: null,
    maxPrice: null,
    changePct: null,
    previous: null,
    quotedOn,
    updatedAt: `${quotedOn}T06:30:00Z`,
    history: [{ date: quotedOn, price }],
    ...overrides,
  };
}

export function buildArticle(
  overrides: Partial<Schemas["NewsItemRead"]> = {},
): Schemas["NewsItemRead"] {
  return {
    id: "article-1",
    kind: "news",
    title: "Hasat başladı",
    body: "Biçerdöverler ovaya girdi.\n\nVerim yüksek.",
    imageUrl: null,
    thumbnailUrl: null,
    publishedAt: "2027-05-13T06:30:00Z",
    ...overrides,
  };
}
