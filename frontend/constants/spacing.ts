/** `lg` is the page gutter; `sm` and `md` are the usual gaps. */
export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 10, card: 12, sheet: 20, pill: 999 } as const;

export const stroke = { thin: 1, thick: 2 } as const;

export const touchTarget = 48;

export const iconSize = { sm: 18, md: 24, lg: 36 } as const;

/** Discs behind an icon: in a row, and above a message. */
export const badgeSize = { row: 40, hero: 72 } as const;

export const maxWidth = { content: 640, overlay: 420 } as const;
