export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = {
  badge: 6,
  control: 12,
  summary: 16,
  sheet: 20,
  round: 999,
};

export const sizes = { touchTarget: 44, button: 52, input: 54 };
