export const tr = {
  callCenter: {
    title: "Çağrı merkezi",
    call: "Ara",
    callLabel: "Çağrı merkezini ara: {{phone}}",
    loadFailed: "Numara yüklenemedi",
    dialFailed: "Bu cihazdan arama yapılamıyor. Numaramız: {{phone}}",
  },
  guest: {
    title: "Bize yazmak için giriş yapın",
    message: "Talep ve önerilerinizi gönderin, yanıtımızı buradan okuyun.",
  },
  types: {
    request: "Talep",
    suggestion: "Öneri",
  },
  form: {
    title: "Bize yazın",
    type: "Mesaj türü",
    module: "İlgili bölüm",
    moduleRequired: "Mesajınızın hangi bölümle ilgili olduğunu seçin.",
    message: "Mesajınız",
    messagePlaceholder: "Şifrenizi ya da SMS kodunuzu yazmayın.",
    messageTooShort: "En az {{length}} karakter yazın.",
    messageTooLong: "En çok {{length}} karakter yazabilirsiniz. Mesajınızı kısaltın.",
    offline: "Göndermek için bağlantı gerekir.",
    send: "Gönder",
    notSent: "Mesaj gönderilemedi",
    sent: "Mesajınız bize ulaştı",
  },
  tickets: {
    title: "Taleplerim",
    subtitle: "Mesajlarınız ve yanıtlarımız",
    statuses: {
      open: "Açık",
      answered: "Yanıtlandı",
      closed: "Kapandı",
    },
    reply: "Bankanın yanıtı",
    emptyTitle: "Henüz talebiniz yok",
    emptyMessage: "Gönderdiğiniz talep ve öneriler, yanıtlarıyla birlikte burada görünür.",
  },
};

export const en: typeof tr = {
  callCenter: {
    title: "Contact centre",
    call: "Call",
    callLabel: "Call the contact centre: {{phone}}",
    loadFailed: "The number did not load",
    dialFailed: "This device cannot make calls. Our number is {{phone}}",
  },
  guest: {
    title: "Sign in to write to us",
    message: "Send us a request or a suggestion and read our reply here.",
  },
  types: {
    request: "Request",
    suggestion: "Suggestion",
  },
  form: {
    title: "Write to us",
    type: "Message type",
    module: "Topic",
    moduleRequired: "Choose what your message is about.",
    message: "Your message",
    messagePlaceholder: "Do not include your password or SMS code.",
    messageTooShort: "Write at least {{length}} characters.",
    messageTooLong: "You can write at most {{length}} characters. Shorten your message.",
    offline: "You need a connection to send.",
    send: "Send",
    notSent: "Message not sent",
    sent: "We received your message",
  },
  tickets: {
    title: "My Requests",
    subtitle: "Your messages and our replies",
    statuses: {
      open: "Open",
      answered: "Answered",
      closed: "Closed",
    },
    reply: "The bank’s reply",
    emptyTitle: "You have no requests yet",
    emptyMessage: "The requests and suggestions you send appear here with our replies.",
  },
};
