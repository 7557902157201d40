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
};
