export const tr = {
  customer: "Müşteri no {{customerNo}} · {{province}}",
  guest: "Misafir olarak geziyorsunuz",
  banking: "Bankacılık",
  support: "Bilgi ve destek",
  descriptions: {
    card_loan: "Limit ve üye iş yerleri",
    banking: "Hesaplar ve krediler",
    insurance: "Poliçeleriniz",
    news: "Tarım gündemi ve duyurular",
    useful_info: "Kurumlar ve sık sorulan sorular",
    contact: "Talep ve önerileriniz",
    settings: "Dil, görünüm ve bildirimler",
    sync: "Telefonda bekleyen kayıtlar",
  },
  availableLimit: "{{amount}} kullanılabilir",
  activePolicies_one: "{{count}} aktif poliçe",
  activePolicies_other: "{{count}} aktif poliçe",
};

export const en: typeof tr = {
  customer: "Customer no. {{customerNo}} · {{province}}",
  guest: "You are browsing as a guest",
  banking: "Banking",
  support: "Information and support",
  descriptions: {
    card_loan: "Limit and merchants",
    banking: "Accounts and loans",
    insurance: "Your policies",
    news: "Farming news and announcements",
    useful_info: "Institutions and common questions",
    contact: "Your requests and suggestions",
    settings: "Language, appearance and alerts",
    sync: "Records waiting on this phone",
  },
  availableLimit: "{{amount}} available",
  activePolicies_one: "{{count}} active policy",
  activePolicies_other: "{{count}} active policies",
};
