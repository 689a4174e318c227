import { clamp } from '../math'
import { ALWAYS_VISIBLE_MS, type Sprites } from '../primitives'
import {
  drawTransientVertices,
  getCommonUniforms,
  type DrawFunction,
  type RetainContext,
} from './context'
import type { Projection } from './projection'
import { SPRITE_CELL_SIZE, SPRITE_CORNERS, SPRITE_SHADER } from './shaders'
import { TRIANGLES } from './skia'

/** Birth times are 16-bit codes; code 0 is `ALWAYS_VISIBLE_MS`. */
const BIRTH_STEP_COUNT = 65_534

function projectSprites(
  { positions: points, radii }: Sprites,
  stride: number,
  projection: Projection,
  positions: Float32Array
): void {
  const [xx, xy, xz, x0] = projection.x
  const [yx, yy, yz, y0] = projection.y
  const [wx, wy, wz, w0] = projection.w
  const { lineScale } = projection
  const cornerX = SPRITE_CORNERS[2]
  const length = positions.length
  for (let i = 0, output = 0; output < length; i += stride, output += 6) {
    const x = points[3 * i]
    const y = points[3 * i + 1]
    const z = points[3 * i + 2]
    const w = wx * x + wy * y + wz * z + w0
    const screenX = (xx * x + xy * y + xz * z + x0) / w
    const screenY = (yx * x + yy * y + yz * z + y0) / w
    const radius = radii[i] * lineScale
    positions[output] = screenX
    positions[output + 1] = screenY - 2 * radius
    positions[output + 2] = screenX + cornerX * radius
    positions[output + 4] = screenX - cornerX * radius
    positions[output + 3] = positions[output + 5] = screenY + radius
  }
}

/** `stride` greater than 1 drops sprites, for a lower detail. */
export function retainSprites(
  { skia, getEffect }: RetainContext,
  sprites: Sprites,
  stride: number,
  durationMs: number
): DrawFunction {
  const count = Math.ceil(sprites.radii.length / stride)
  const birthStepMs = durationMs / BIRTH_STEP_COUNT
  const positions = new Float32Array(6 * count)
  const textureCoordinates = new Float32Array(6 * count)
  const colors = new Uint32Array(3 * count)
  for (let i = 0; i < count; i++) {
    const birthMs = sprites.birthsMs[i * stride]
    const code =
      birthMs === ALWAYS_VISIBLE_MS
        ? 0
        : 1 + Math.floor(clamp(birthMs / birthStepMs, 0, BIRTH_STEP_COUNT))
    for (let corner = 0; corner < 3; corner++) {
      const j = 6 * i + 2 * corner
      textureCoordinates[j] =
        SPRITE_CORNERS[2 * corner] + SPRITE_CELL_SIZE * (code >> 8)
      textureCoordinates[j + 1] =
        SPRITE_CORNERS[2 * corner + 1] + SPRITE_CELL_SIZE * (code & 255)
      colors[3 * i + corner] = sprites.colors[i * stride]
    }
  }
  const effect = getEffect(SPRITE_SHADER)

  return (context) => {
    if (count === 0) return
    const { projection } = context
    projectSprites(sprites, stride, projection, positions)
    drawTransientVertices(
      context,
      skia.MakeVertices(TRIANGLES, positions, textureCoordinates, colors),
      effect.makeShader([
        ...getCommonUniforms(context, projection.lineGain ** 2),
        birthStepMs,
      ])
    )
  }
}
