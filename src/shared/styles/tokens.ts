export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  tile: 14,
  control: 16,
  card: 20,
  balanceCard: 24,
  sheet: 28,
  full: 999,
} as const;

export const sizes = { touchTarget: 48, control: 56, listItem: 64, iconTile: 44 } as const;

export const shadows = {
  card: "0 2px 8px #14231B0A",
  floating: "0 4px 12px #14231B26",
  balanceCard: "0 6px 16px #14231B1F",
  sheet: "0 -4px 16px #14231B1F",
} as const;

export const durations = { press: 100, crossfade: 200, sheet: 280, shimmer: 1200 } as const;

export const fontFamilies = {
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  display: { fontSize: 40, lineHeight: 48, letterSpacing: -1, fontFamily: fontFamilies.bold },
  title1: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, fontFamily: fontFamilies.bold },
  title2: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, fontFamily: fontFamilies.bold },
  title3: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, fontFamily: fontFamilies.bold },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, fontFamily: fontFamilies.medium },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, fontFamily: fontFamilies.medium },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontFamily: fontFamilies.medium },
} as const;
