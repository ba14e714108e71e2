const lightColors = {
  page: "#F7F5F4",
  card: "#FFFFFF",
  well: "#EEEAE9",
  raised: "#FFFFFF",
  shadow: "#100D1024",
  line: "#E0DADA",
  outline: "#8A8187",
  text: "#1F1A1E",
  secondaryText: "#554D53",
  tertiaryText: "#6B6269",
  brand: "#8E2A6B",
  onBrand: "#FFFFFF",
  brandFill: "#F6E6F0",
  star: "#A86A00",
  success: "#13663A",
  successFill: "#DDF3E4",
  info: "#0B5F82",
  infoFill: "#DDEFF8",
  warning: "#755400",
  warningFill: "#FAEFC9",
  caution: "#9A3F08",
  cautionFill: "#FDE6D6",
  danger: "#AD1F24",
  dangerFill: "#FCE3E2",
  neutral: "#554D53",
  neutralFill: "#EEEAE9",
};

const darkColors: typeof lightColors = {
  page: "#100D10",
  card: "#1B171B",
  well: "#272127",
  raised: "#312931",
  shadow: "#000000B3",
  line: "#352E35",
  outline: "#7D737B",
  text: "#F1ECEF",
  secondaryText: "#BDB3BA",
  tertiaryText: "#9E949B",
  brand: "#F08CCB",
  onBrand: "#2A0A1F",
  brandFill: "#3A1F31",
  star: "#F5BE4A",
  success: "#6FDA9A",
  successFill: "#15301F",
  info: "#74C8F0",
  infoFill: "#132C3A",
  warning: "#EBC95C",
  warningFill: "#352C10",
  caution: "#FCA66B",
  cautionFill: "#3C2413",
  danger: "#FF9690",
  dangerFill: "#3F1B1C",
  neutral: "#BDB3BA",
  neutralFill: "#272127",
};

export type ColorName = keyof typeof lightColors;

/** A tone is a foreground color with a matching `…Fill` background. */
export const TONES = [
  "brand",
  "success",
  "info",
  "warning",
  "caution",
  "danger",
  "neutral",
] as const;
export type Tone = (typeof TONES)[number];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;

export const FONTS = {
  regular: "PlusJakartaSans_400Regular",
  semibold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export const THEMES = { light: { colors: lightColors }, dark: { colors: darkColors } };
