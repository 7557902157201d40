export const tr = {
  health: { levels: { good: "İyi", moderate: "Orta", weak: "Zayıf" } },
};

export const en: typeof tr = {
  health: { levels: { good: "Good", moderate: "Fair", weak: "Weak" } },
};
