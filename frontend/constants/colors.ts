export const colors = {
  /** For fills. As text on grey it falls short of 4.5:1, so text and icons take `brandText`. */
  brand: "#0a7ea4",
  brandText: "#086a8a",
  brandTint: "#e0f2f8",
  commit: "#15803d",
  page: "#f6f7f9",
  card: "#ffffff",
  inset: "#f9fafb",
  control: "#e8eef1",
  hairline: "#e2e8f0",
  /** Reaches 3:1 on the page and on cards. */
  inputBorder: "#7c8aa0",
  text: "#0f172a",
  textSecondary: "#475569",
  placeholder: "#64748b",
  onFill: "#ffffff",
  scrim: "rgba(15, 23, 42, 0.5)",
  shadow: "rgba(15, 23, 42, 0.16)",
  /** A covered area on a map, with the streets showing through. */
  zoneFill: "rgba(10, 126, 164, 0.14)",
  transparent: "transparent",
  info: { fill: "#f0f9ff", border: "#7dd3fc", text: "#0369a1" },
  good: { fill: "#f0fdf4", border: "#86efac", text: "#15803d" },
  warning: { fill: "#fff7ed", border: "#fdba74", text: "#9a3412" },
  danger: { fill: "#fee2e2", border: "#fca5a5", text: "#b91c1c" },
  neutral: { fill: "#f1f5f9", border: "#cbd5e1", text: "#475569" },
} as const;

export type Tone = "info" | "good" | "warning" | "danger" | "neutral";

export const opacity = { pressed: 0.7, disabled: 0.5 } as const;
