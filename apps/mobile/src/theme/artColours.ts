export const KATANA_ART_COLOURS = {
  sunTop: '#E0323C',
  sunBottom: '#8F1620',
  blade: '#F7F1E8',
  bladeSpine: '#AEB4BE',
  fittings: '#E3B95F',
  grip: '#4A3F40',
  gripInlay: '#EADFCF',
  petal: '#FFC2CB',
  petalCentre: '#E0546B',
} as const;

export const WINTER_ART_COLOURS = {
  nearFir: '#1F7F66',
  middleFir: '#45A088',
  farFir: '#86BFB1',
  trunk: '#7A5A44',
  snow: '#FFFFFF',
  snowShadow: '#C3DDF2',
  wire: '#6F879C',
  star: '#F5B81C',
  bulbs: ['#F2557A', '#F5B81C', '#2E9BF0', '#22A565'],
} as const;

export const HALLOWEEN_ART_COLOURS = {
  moon: '#FCE9A8',
  bat: '#9A72CF',
  pumpkin: '#FF9A2E',
  pumpkinMiddle: '#F27F14',
  pumpkinShade: '#CF5F08',
  stem: '#5E9B3C',
  carving: '#3A1500',
} as const;
