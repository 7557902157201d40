export const tr = {
  identity: {
    title: "Kimlik ve banka bilgileriniz",
    body: "Kimlik numaranızı, adınızı ve telefonunuzu sizi tanımak ve SMS kodu göndermek için kullanırız. Hesap, kredi ve poliçe bilgileriniz bankanızdaki kayıtlardan gelir. Girişleriniz ve kredi kullanımlarınız güvenlik için kaydedilir.",
  },
  farm: {
    title: "Tarlalarınız ve kayıtlarınız",
    body: "Tarla sınırlarınız, notlarınız, fotoğraflarınız, bütçeniz ve bize yazdıklarınız bankanın sunucusunda saklanır. Uydu ve hava verisi için yalnızca tarlanın bulunduğu bölge sorgulanır; kim olduğunuz paylaşılmaz. Sildiğiniz tarla, not ve bütçe kayıtları sunucudan da silinir.",
  },
  location: {
    title: "Konumunuz",
    body: "Konumunuz yalnızca izin verirseniz ve uygulama açıkken kullanılır. Üye iş yerlerine uzaklık telefonunuzda hesaplanır. Bir nota eklediğiniz konum o notla birlikte saklanır. Haritayı Google sunar; bu yüzden baktığınız bölge Google’a iletilir.",
  },
  protection: {
    title: "Nasıl koruruz?",
    body: "Bilgileriniz şifrelenerek iletilir. Telefonunuzdaki kayıtlar ve not fotoğrafları şifreli tutulur. 15 dakika işlem yapmazsanız oturumunuz kapanır. Uygulamada reklam ya da izleme aracı yoktur.",
  },
  rights: {
    title: "Haklarınız",
    body: "6698 sayılı Kişisel Verilerin Korunması Kanunu kapsamında verilerinizi öğrenmeyi, düzeltilmesini ya da silinmesini isteyebilirsiniz. İletişim sayfasından yazmanız ya da çağrı merkezini aramanız yeterli.",
  },
};

export const en: typeof tr = {
  identity: {
    title: "Your identity and bank details",
    body: "We use your ID number, name and phone number to recognise you and send SMS codes. Your accounts, loans and policies come from your bank’s records. Your sign-ins and loan drawdowns are logged for security.",
  },
  farm: {
    title: "Your fields and records",
    body: "Your field boundaries, notes, photos, budget and messages to us are stored on the bank’s server. Satellite and weather data is requested only for the area of a field; who you are is not shared. Fields, notes and budget entries that you delete are deleted from the server too.",
  },
  location: {
    title: "Your location",
    body: "Your location is used only if you allow it, and only while the app is open. Distances to merchants are calculated on your phone. A location that you add to a note is stored with that note. Google provides the map, so it receives the area that you look at.",
  },
  protection: {
    title: "How we protect it",
    body: "Your details are sent encrypted. Records and note photos on your phone are stored encrypted. Your session ends after 15 minutes without use. The app has no advertising or tracking tools.",
  },
  rights: {
    title: "Your rights",
    body: "Under Personal Data Protection Law No. 6698 you can ask to see, correct or delete your data. Write to us from the Contact page or call the contact centre.",
  },
};
