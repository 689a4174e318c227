export {
  blendCameras,
  clampCamera,
  HOME_CAMERA,
  MAX_PITCH,
  MAX_ZOOM,
  type Camera,
} from './camera'
export type { SceneInput } from './composeScene'
export { getDirectorCamera } from './director'
export { loadSceneFonts, type SceneFonts } from './draw/fonts'
export type { Rectangle } from './draw/projection'
export { createRenderer, type Renderer, type Viewport } from './draw/renderer'
export { PALETTES, type Palette } from './palettes'
export type { Scene, Strike } from './scene'
export {
  buildScene,
  getMappings,
  getVisualization,
} from './visualizations/registry'
