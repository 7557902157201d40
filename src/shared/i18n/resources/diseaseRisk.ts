export const tr = {
  levels: { low: "Düşük", medium: "Orta", high: "Yüksek", no_data: "Veri yok" },
  headlines: {
    low: "Bugün risk düşük",
    medium: "Bugün risk orta",
    high: "Bugün risk yüksek",
    no_data: "Bugün için veri eksik",
  },
  upcomingHigh: "{{day}} yüksek risk bekleniyor",
  canopy: "Bitki sağlığı {{index}} ({{date}})",
  meaning: "Risk, havanın hastalığa ne kadar elverişli olduğunu gösterir; teşhis değildir.",
  days: "{{disease}}: günlere göre risk",
  wetHours: "Islak yaprak",
  humidHours: "Nemli süre",
  hourCount: "{{value}} saat",
  meanTemperature: "Sıcaklık",
  rain: "Yağış",
  causes: {
    unknown: "Hava verisi eksik olduğu için risk hesaplanamadı.",
    dry: "Yapraklar kuru kalıyor; bulaşma beklenmiyor.",
    temperature: "Yapraklar ıslanıyor ama sıcaklık bu hastalığa elverişli değil.",
    wetness: "Bu sıcaklıkta bulaşma için yaprağın {{hourCount}} saat ıslak kalması gerekir.",
    littleRain: "Islaklık bulaşma için yeterli, ancak sporları yayacak kadar yağış yok.",
    infection:
      "Bu sıcaklıkta {{hourCount}} saat ıslaklık bulaşmaya yeter; yağış da sporları yayar.",
    infectionValue:
      "İki günün nem ve sıcaklık puanı {{value}}. Risk 4 puanda orta, 7 puanda yüksek olur.",
  },
  lookFor: "Tarlada neye bakmalı?",
  inactive: {
    no_model: {
      title: "Bu ürün için hastalık modeli yok",
      message:
        "Riski hesaplayamıyoruz; bu, risk olmadığı anlamına gelmez. Tarlanızı düzenli gezin.",
    },
    out_of_season: {
      title: "Ürün şu an sezon dışında",
      message:
        "Risk yalnızca bitki gelişirken hesaplanır. Yeni ekim yaptıysanız tarlayı güncelleyin.",
    },
    no_canopy: {
      title: "Tarlada yeşil bitki görünmüyor",
      message:
        "{{date}} tarihli uydu görüntüsünde bitki örtüsü yok. Tarla yeşerince risk hesaplanır.",
    },
  },
  addNote: "Gözlem notu ekle",
};

export const en: typeof tr = {
  levels: { low: "Low", medium: "Medium", high: "High", no_data: "No data" },
  headlines: {
    low: "Low risk today",
    medium: "Medium risk today",
    high: "High risk today",
    no_data: "Today’s data is incomplete",
  },
  upcomingHigh: "{{day}}: high risk is expected",
  canopy: "Plant health {{index}} ({{date}})",
  meaning: "Risk shows how much the weather favours a disease. It is not a diagnosis.",
  days: "{{disease}}: risk by day",
  wetHours: "Wet leaves",
  humidHours: "Humid time",
  hourCount: "{{value}} h",
  meanTemperature: "Temperature",
  rain: "Rain",
  causes: {
    unknown: "The risk could not be computed because weather data is missing.",
    dry: "The leaves stay dry, so no infection is expected.",
    temperature: "The leaves get wet, but the temperature does not suit this disease.",
    wetness: "At this temperature, infection needs {{hourCount}} hours of wet leaves.",
    littleRain: "The leaves are wet long enough, but there is too little rain to spread spores.",
    infection:
      "At this temperature {{hourCount}} wet hours are enough, and the rain spreads spores.",
    infectionValue:
      "Two days of humidity and warmth score {{value}}. Risk is medium from 4, high from 7.",
  },
  lookFor: "What to look for",
  inactive: {
    no_model: {
      title: "No disease model for this crop",
      message:
        "We cannot compute the risk, which does not mean there is none. Walk the field regularly.",
    },
    out_of_season: {
      title: "The crop is out of season",
      message:
        "Risk is computed only while the crop grows. If you have sown again, update the field.",
    },
    no_canopy: {
      title: "No green crop is visible",
      message:
        "The satellite image of {{date}} shows no canopy. Risk is computed once the field is green.",
    },
  },
  addNote: "Add a scouting note",
};
