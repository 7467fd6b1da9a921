export const colors = {
  primary: '#F7941E',
  primaryText: '#A84B00',
  primaryTint: '#FFF1E0',
  primaryLight: '#FFB55C',
  primarySoft: '#FFE0B8',
  text: '#2B2B2B',
  textSecondary: '#666666',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  divider: '#F0F0F0',
  track: '#E6E6E6',
  border: '#DADADA',
  success: '#0E7549',
  danger: '#C0262D',
  inverseSurface: '#2B2B2B',
  inverseText: '#FFFFFF',
  inverseTextSecondary: '#D0D0D0',
  inverseDanger: '#FF7A70',
  inverseTrack: '#555555',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(0, 0, 0, 0.18)',
  transparent: 'transparent',
};

/** Text-on-tint pairs for badges, icon tiles and notices. */
export const tones = {
  primary: { color: colors.primaryText, backgroundColor: colors.primaryTint },
  success: { color: colors.success, backgroundColor: '#E6F5EE' },
  danger: { color: colors.danger, backgroundColor: '#FDECEC' },
  info: { color: '#1D5BB8', backgroundColor: '#E9F1FC' },
  neutral: { color: '#555555', backgroundColor: '#EFEFEF' },
};
