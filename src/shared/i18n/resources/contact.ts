export const tr = {
  callCenter: {
    title: "Çağrı merkezi",
    call: "Ara",
    callLabel: "Çağrı merkezini ara: {{phone}}",
    loadFailed: "Numara yüklenemedi",
    dialFailed: "Bu cihazdan arama yapılamıyor. Numaramız: {{phone}}",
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
};
