export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, list: 16, toast: 18, card: 26, pill: 999 } as const;

export const sizes = {
  touch: 44,
  row: 52,
  button: 52,
  icon: 22,
  iconSmall: 16,
  dock: 60,
  captureField: 52,
  column: 560,
  wideColumn: 1120,
} as const;

export const floatingShadow = { boxShadow: '0 4px 18px rgba(0, 0, 0, 0.14)' } as const;
