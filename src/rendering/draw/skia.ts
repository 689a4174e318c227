/**
 * Skia's enum values. Importing them from the package would load React Native,
 * which headless rendering lacks; the type annotations check each value.
 */
import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia'

export type SkiaApi = typeof Skia

export const BLEND_DESTINATION: BlendMode.Dst = 2
export const BLEND_SOURCE_OVER: BlendMode.SrcOver = 3
export const BLEND_MODULATE: BlendMode.Modulate = 13
export const BLEND_SCREEN: BlendMode.Screen = 14
export const TRIANGLES: VertexMode.Triangles = 0
export const TRIANGLE_STRIP: VertexMode.TriangleStrip = 1
export const TILE_CLAMP: TileMode.Clamp = 0
export const FILTER_LINEAR: FilterMode.Linear = 1
export const MIPMAP_NONE: MipmapMode.None = 0
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2
export const STYLE_STROKE: PaintStyle.Stroke = 1
/** `SaveLayerFlag.SaveLayerF16ColorType`. */
export const HALF_FLOAT_LAYER = 16

/** A Skia object that holds native memory. */
export interface Resource {
  dispose(): void
}
