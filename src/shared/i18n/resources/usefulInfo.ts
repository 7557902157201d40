export const tr = {
  sections: {
    faq: "Sık sorulanlar",
    links: "Kurumlar",
  },
  search: {
    faq: "Sorularda ara",
    links: "Kurum ara",
  },
  empty: {
    faq: "Henüz soru eklenmedi",
    links: "Henüz kurum eklenmedi",
  },
  noResults: "Sonuç bulunamadı",
  askUs: "Aradığınızı bulamadıysanız bize sorun.",
  contactUs: "Bize ulaşın",
  openFailed: "Site açılamadı. Telefonunuzda bir tarayıcı olduğundan emin olun.",
};

export const en: typeof tr = {
  sections: {
    faq: "FAQ",
    links: "Institutions",
  },
  search: {
    faq: "Search questions",
    links: "Search institutions",
  },
  empty: {
    faq: "No questions yet",
    links: "No institutions yet",
  },
  noResults: "No results",
  askUs: "If you cannot find what you need, ask us.",
  contactUs: "Contact us",
  openFailed: "Could not open the website. Check that your phone has a browser.",
};
