export const tr = {
  yellow_rust: {
    name: "Sarı pas",
    symptoms: "Yaprakta damar boyunca sıralanan sarı, tozlu çizgiler.",
  },
  brown_rust: {
    name: "Kahverengi pas",
    symptoms: "Yaprağın üst yüzüne dağılmış turuncu-kahverengi kabarcıklar.",
  },
  septoria_leaf_blotch: {
    name: "Septorya yaprak lekesi",
    symptoms: "Alt yapraklarda, içinde siyah noktalar olan açık kahverengi lekeler.",
  },
  net_blotch: { name: "Ağ benek", symptoms: "Yaprakta ağ desenli, uzun kahverengi lekeler." },
  barley_scald: {
    name: "Arpa yaprak lekesi",
    symptoms: "Ortası gri, kenarı koyu kahverengi oval lekeler.",
  },
  cercospora_leaf_spot: {
    name: "Cercospora yaprak lekesi",
    symptoms: "Yaşlı yapraklarda ortası gri, kenarı kızıl küçük yuvarlak lekeler.",
  },
  ascochyta_blight: {
    name: "Nohut antraknozu",
    symptoms: "Yaprak, sap ve kapsülde halkalı kahverengi lekeler; kırılan dallar.",
  },
  bean_rust: {
    name: "Fasulye pası",
    symptoms: "Yaprağın altında sarı haleli, pas renginde kabarcıklar.",
  },
  rice_brown_spot: {
    name: "Kahverengi yaprak lekesi",
    symptoms: "Yaprakta ortası gri, oval kahverengi lekeler.",
  },
  late_blight: {
    name: "Mildiyö",
    symptoms: "Yaprakta hızla büyüyen koyu, ıslak lekeler; altında beyaz küf.",
  },
  tomato_anthracnose: { name: "Antraknoz", symptoms: "Olgun meyvede içe çökük, yuvarlak lekeler." },
  purple_blotch: { name: "Mor leke", symptoms: "Yaprakta ortası mor, çevresi sarı uzun lekeler." },
  grape_downy_mildew: {
    name: "Bağ mildiyösü",
    symptoms: "Yaprağın üstünde sarı yağ lekeleri, altında beyaz küf.",
  },
  grey_mould: { name: "Kurşuni küf", symptoms: "Salkımda yumuşayan, gri küfle kaplanan taneler." },
  apple_scab: {
    name: "Karaleke",
    symptoms: "Yaprak ve meyvede zeytin yeşili, zamanla kararan lekeler.",
  },
  citrus_brown_spot: {
    name: "Kahverengi leke",
    symptoms: "Genç yaprak ve meyvede sarı haleli kahverengi lekeler.",
  },
  olive_leaf_spot: {
    name: "Halkalı leke",
    symptoms: "Yaprağın üstünde iç içe koyu halkalar; yaprak dökümü.",
  },
};

export const en: typeof tr = {
  yellow_rust: { name: "Yellow rust", symptoms: "Yellow, powdery stripes along the leaf veins." },
  brown_rust: {
    name: "Brown rust",
    symptoms: "Orange-brown pustules scattered over the upper leaf.",
  },
  septoria_leaf_blotch: {
    name: "Septoria leaf blotch",
    symptoms: "Pale brown blotches with black specks on the lower leaves.",
  },
  net_blotch: {
    name: "Net blotch",
    symptoms: "Long brown marks with a net pattern on the leaves.",
  },
  barley_scald: { name: "Barley scald", symptoms: "Oval grey patches with dark brown edges." },
  cercospora_leaf_spot: {
    name: "Cercospora leaf spot",
    symptoms: "Small round grey spots with reddish edges on older leaves.",
  },
  ascochyta_blight: {
    name: "Ascochyta blight",
    symptoms: "Ringed brown spots on leaves, stems and pods; broken stems.",
  },
  bean_rust: {
    name: "Bean rust",
    symptoms: "Rust-coloured pustules with yellow halos under the leaves.",
  },
  rice_brown_spot: { name: "Brown spot", symptoms: "Oval brown leaf spots with grey centres." },
  late_blight: {
    name: "Late blight",
    symptoms: "Dark, wet patches that spread fast, with white mould beneath.",
  },
  tomato_anthracnose: { name: "Anthracnose", symptoms: "Round, sunken spots on ripe fruit." },
  purple_blotch: {
    name: "Purple blotch",
    symptoms: "Long purple patches with yellow edges on the leaves.",
  },
  grape_downy_mildew: {
    name: "Downy mildew",
    symptoms: "Oily yellow spots on the leaf, with white mould beneath.",
  },
  grey_mould: { name: "Grey mould", symptoms: "Softening berries covered in grey mould." },
  apple_scab: {
    name: "Apple scab",
    symptoms: "Olive-green spots on leaves and fruit that turn black.",
  },
  citrus_brown_spot: {
    name: "Alternaria brown spot",
    symptoms: "Brown spots with yellow halos on young leaves and fruit.",
  },
  olive_leaf_spot: {
    name: "Peacock spot",
    symptoms: "Dark rings on the upper leaf, and falling leaves.",
  },
};
