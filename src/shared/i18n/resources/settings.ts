export const tr = {
  title: "Ayarlar",
  notifications: "Bildirimler",
  notifyStorm: "Fırtına ve don",
  notifySpray: "İlaçlama saati",
  notifyDisease: "Hastalık riski",
  notifyLoan: "Kredi durumu",
  on: "Açık",
  off: "Kapalı",
  needsConnection: "Değiştirmek için bağlantı gerekir.",
  defaultField: "Varsayılan tarla",
  defaultFieldHint: "Ana sayfada bu tarlanın havası görünür.",
  language: "Dil",
  theme: "Görünüm",
  themes: { system: "Sistem", light: "Açık", dark: "Koyu" },
  security: "Güvenlik ve gizlilik",
  signOut: "Çıkış yap",
  signOutTitle: "Çıkış yapılsın mı?",
  signOutMessage:
    "Yeniden giriş yapana kadar uyarı almazsınız ve tarlalarınızı bağlantısız açamazsınız.",
  unsentRecords_one:
    "{{count}} kaydınız henüz bankaya gönderilmedi. Yalnızca bu telefonda kalır ve burada yeniden giriş yaptığınızda gönderilir.",
  unsentRecords_other:
    "{{count}} kaydınız henüz bankaya gönderilmedi. Yalnızca bu telefonda kalır ve burada yeniden giriş yaptığınızda gönderilir.",
  version: "Cemre · Sürüm {{version}}",
};

export const en: typeof tr = {
  title: "Settings",
  notifications: "Notifications",
  notifyStorm: "Storm and frost",
  notifySpray: "Spraying window",
  notifyDisease: "Disease risk",
  notifyLoan: "Loan status",
  on: "On",
  off: "Off",
  needsConnection: "Changing these needs a connection.",
  defaultField: "Default field",
  defaultFieldHint: "Home shows the weather of this field.",
  language: "Language",
  theme: "Appearance",
  themes: { system: "Auto", light: "Light", dark: "Dark" },
  security: "Security and privacy",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutMessage: "Until you sign in again, you get no alerts and cannot open your fields offline.",
  unsentRecords_one:
    "{{count}} record has not been sent to the bank yet. It stays only on this phone and is sent when you sign in here again.",
  unsentRecords_other:
    "{{count}} records have not been sent to the bank yet. They stay only on this phone and are sent when you sign in here again.",
  version: "Cemre · Version {{version}}",
};
