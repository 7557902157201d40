export const tr = {
  channelName: "Tarla ve kredi uyarıları",
  permissionTitle: "Bildirim izni kapalı",
  permissionMessage: "Uyarılar telefonunuzda görünmez.",
  allow: "İzin ver",
};

export const en: typeof tr = {
  channelName: "Field and loan alerts",
  permissionTitle: "Notifications are off",
  permissionMessage: "Alerts will not appear on your phone.",
  allow: "Allow",
};
