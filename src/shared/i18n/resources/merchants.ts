export const tr = {};

export const en: typeof tr = {};
