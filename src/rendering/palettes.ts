/** Colors are sRGB hex strings; the lists are indexed by `Speaker.colorIndex`. */
export type Palette = (typeof PALETTES)[number]

/** The first two speaker colors differ under protanopia and deuteranopia. */
export const PALETTES = [
  {
    id: 'afterglow',
    background: '#08070E',
    speakerColors: ['#FF8A4C', '#5B8CFF', '#F7DC8A', '#E267B8'],
    layerColors: ['#4FE0C4', '#B79BFF', '#B5E05A', '#F2F0FA'],
  },
  {
    id: 'glacier',
    background: '#04090F',
    speakerColors: ['#4CC3FF', '#FFC273', '#8B7BFF', '#7FF0C8'],
    layerColors: ['#FF7A6B', '#E6EEF8', '#E48BE0', '#C4DB55'],
  },
  {
    id: 'orchid',
    background: '#0A0610',
    speakerColors: ['#B070FF', '#FFC060', '#FF7FA8', '#7FD0FF'],
    layerColors: ['#52E0B0', '#FF7448', '#EDE4FA', '#5C86FF'],
  },
  {
    id: 'lagoon',
    background: '#030A0C',
    speakerColors: ['#2FD8DC', '#FF7A45', '#F5DE86', '#7F95FF'],
    layerColors: ['#D98BFF', '#A5E86A', '#FF8FB4', '#E4F4F2'],
  },
  {
    id: 'gilt',
    background: '#090806',
    speakerColors: ['#F5B04E', '#86B8F5', '#E8705A', '#F3EBDA'],
    layerColors: ['#58CFAE', '#B98CF2', '#F59CC4', '#A9C95C'],
  },
  {
    id: 'aurora',
    background: '#04090A',
    speakerColors: ['#5CEBA8', '#8F6BFF', '#56BEFF', '#F5E58C'],
    layerColors: ['#FF7F9E', '#FFA94D', '#E6A6FF', '#E8F5F0'],
  },
  {
    id: 'camellia',
    background: '#0C0609',
    speakerColors: ['#FF6F70', '#62BFFF', '#FFCB8E', '#B88CFF'],
    layerColors: ['#D6DB58', '#F078D2', '#5CE0B8', '#F5EAF0'],
  },
  {
    id: 'moonstone',
    background: '#07080B',
    speakerColors: ['#BFDCFF', '#FF7A3D', '#7C8CF5', '#F5D27A'],
    layerColors: ['#A6DB62', '#CB9BFF', '#46D6B4', '#F06AA8'],
  },
] as const
