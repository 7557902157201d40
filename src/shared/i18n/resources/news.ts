export const tr = {
  kinds: { news: "Haber", announcement: "Duyuru" },
  filterLabel: "Haber türü",
  filters: { all: "Tümü", news: "Haberler", announcement: "Duyurular" },
  age: {
    now: "Az önce",
    minutes: "{{minuteCount}} dakika önce",
    hours: "{{hourCount}} saat önce",
    yesterday: "Dün",
  },
  emptyTitles: {
    all: "Henüz haber yok",
    news: "Henüz haber yok",
    announcement: "Henüz duyuru yok",
  },
  emptyMessage: "Yenileri yayımlanınca burada görünür.",
  share: "Paylaş",
  shareFailed: "Paylaşılamadı. Tekrar deneyin.",
  withdrawnTitle: "Bu yazı yayından kaldırıldı",
  withdrawnAction: "Diğer haberleri gör",
};

export const en: typeof tr = {
  kinds: { news: "News", announcement: "Notice" },
  filterLabel: "Type of news",
  filters: { all: "All", news: "News", announcement: "Notices" },
  age: {
    now: "Just now",
    minutes: "{{minuteCount}} min ago",
    hours: "{{hourCount}} h ago",
    yesterday: "Yesterday",
  },
  emptyTitles: { all: "No news yet", news: "No news yet", announcement: "No notices yet" },
  emptyMessage: "New items appear here once they are published.",
  share: "Share",
  shareFailed: "Could not share. Try again.",
  withdrawnTitle: "This article has been withdrawn",
  withdrawnAction: "See other news",
};
