import { createContext, use } from "react";
import { useColorScheme } from "react-native";

const lightColors = {
  background: "#fafafa",
  surface: "#f0f0f2",
  surfaceRaised: "#ffffff",
  border: "#e0e0e4",
  text: "#18181b",
  textSecondary: "#5f5f68",
  accent: "#3f6212",
  onAccent: "#ffffff",
  success: "#166534",
  warning: "#92400e",
  error: "#b91c1c",
  info: "#075985",
  waitlist: "#6d28d9",
  /** Text on a FieldCoverImage, which is dark in both themes. */
  onCover: "#ffffff",
};

const darkColors: typeof lightColors = {
  background: "#18181b",
  surface: "#27272a",
  surfaceRaised: "#36363c",
  border: "#3a3a40",
  text: "#fafafa",
  textSecondary: "#a8a8b1",
  accent: "#bef264",
  onAccent: "#1a2e05",
  success: "#4ade80",
  warning: "#fbbf24",
  error: "#fca5a5",
  info: "#7dd3fc",
  waitlist: "#c4b5fd",
  onCover: "#ffffff",
};

export type ColorName = keyof typeof lightColors;

interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

export const useTheme = (): Theme => {
  const colorScheme = useColorScheme();
  const fixedScheme = use(FixedColorScheme);
  return (fixedScheme ?? colorScheme) === "dark" ? darkTheme : lightTheme;
};

/** Overrides the system's mode for a subtree, such as the white ticket or the camera view. */
export const FixedColorScheme = createContext<"light" | "dark" | null>(null);

/** Returns `hexColor` (#rrggbb) at 13% opacity, the background of a badge. */
export const getTint = (hexColor: string): string => `${hexColor}21`;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { badge: 6, input: 12, group: 14, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

export const fontFamilies = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  display: { fontSize: 40, lineHeight: 48, fontFamily: fontFamilies.bold, letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  cardTitle: { fontSize: 21, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.semibold },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semibold },
} as const;
