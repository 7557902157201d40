export const tr = {
  cardName: "Tarımsal girdi kartı",
  availableLimit: "Kullanılabilir limit",
  available: "Kullanılabilir",
  used: "Kullanılan",
  totalLimit: "Toplam limit",
  findMerchants: "Üye iş yeri bul",
  emptyTitle: "Kart krediniz yok",
  emptyMessage: "Gübre, tohum ve yem alımı için tarımsal girdi kartını bizden isteyebilirsiniz.",
  emptyAction: "Bize yazın",
};

export const en: typeof tr = {
  cardName: "Farm input card",
  availableLimit: "Available limit",
  available: "Available",
  used: "Used",
  totalLimit: "Total limit",
  findMerchants: "Find merchants",
  emptyTitle: "You have no card loan",
  emptyMessage: "Ask us for a farm input card to buy fertilizer, seed and feed.",
  emptyAction: "Write to us",
};
