export const tr = {
  tabs: {
    health: "Sağlık",
    problems: "Sorunlar",
    waterStress: "Su Stresi",
    disease: "Hastalık",
    weather: "Hava",
    operations: "İşlemler",
    notes: "Notlar",
  },
  advisoryOnly: "Yalnızca tavsiyedir.",
  checkInField: "Tarlada kontrol edin.",
  editField: "Tarlayı düzenle",
  missingTitle: "Tarla bulunamadı",
  missingMessage: "Bu tarla silinmiş olabilir.",
  unsynced: {
    pending: {
      title: "Tarla henüz eşitlenmedi",
      message: "Tarla telefonunuzda kayıtlı. Eşitlenince tavsiyeler burada görünür.",
      action: "Eşitleme durumunu gör",
    },
    refused: {
      title: "Tarla eşitlenemedi",
      message: "Tavsiye alabilmek için tarlanın kaydını düzeltin.",
      action: "Nedenini gör",
    },
  },
};

export const en: typeof tr = {
  tabs: {
    health: "Health",
    problems: "Problems",
    waterStress: "Water Stress",
    disease: "Disease Risk",
    weather: "Weather",
    operations: "Operations",
    notes: "Notes",
  },
  advisoryOnly: "Advisory only.",
  checkInField: "Check in the field.",
  editField: "Edit field",
  missingTitle: "Field not found",
  missingMessage: "This field may have been deleted.",
  unsynced: {
    pending: {
      title: "This field has not synced yet",
      message: "It is saved on your phone. Advice appears here once it syncs.",
      action: "See sync status",
    },
    refused: {
      title: "This field could not sync",
      message: "Correct the field to get advice for it.",
      action: "See why",
    },
  },
};
