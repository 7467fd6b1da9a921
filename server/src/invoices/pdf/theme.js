export const colors = {
  primary: '#F7941E',
  primaryText: '#A84B00',
  primaryTint: '#FFF1E0',
  text: '#2B2B2B',
  secondaryText: '#666666',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  border: '#DADADA',
};

export const PAGE_MARGIN = 40;
