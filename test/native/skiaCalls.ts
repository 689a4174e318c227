import ts from 'typescript'

import { listFiles, readText } from './projectFiles'

const PACKAGE_NAME = '@shopify/react-native-skia'
const BINDINGS_DIRECTORY = `node_modules/${PACKAGE_NAME}/cpp/api`
/** Every other interface is bound by `JsiSk<name without Sk>`. */
const BINDING_CLASSES: Record<string, string> = {
  Skia: 'JsiSkApi',
  SkJSIInstance: 'JsiSkNativeObjects',
}

export interface SkiaCall {
  /** `path:line` */
  location: string
  /** The TypeScript interface of the receiver, such as `SkCanvas`. */
  interfaceName: string
  methodName: string
  argumentCount: number
}

export interface Arity {
  minCount: number
  maxCount: number
}

function createProgram(paths: string[]): ts.Program {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile)
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, '.')
  return ts.createProgram(paths, { ...options, types: [] })
}

/** Lists the calls in `src/` to a method of one of the package's interfaces. */
export function listSkiaCalls(): SkiaCall[] {
  const paths = ['.ts', '.tsx']
    .flatMap((extension) => listFiles('src', extension))
    .filter((path) => !path.includes('.test.'))
    .filter((path) => /\b(skia|canvas|Sk[A-Z]\w+)\b/.test(readText(path)))
  const program = createProgram(paths)
  const checker = program.getTypeChecker()
  const calls: SkiaCall[] = []

  function addCall(
    receiver: ts.Expression,
    methodName: string,
    argumentCount: number
  ): void {
    const type = checker.getTypeAtLocation(receiver).getNonNullableType()
    const symbol = type.getSymbol()
    const declaringFile = symbol?.getDeclarations()?.[0].getSourceFile()
    if (!symbol || !declaringFile?.fileName.includes(PACKAGE_NAME)) return
    const file = receiver.getSourceFile()
    const { line } = file.getLineAndCharacterOfPosition(receiver.getStart())
    const location = `${file.fileName}:${line + 1}`
    calls.push({
      location,
      interfaceName: symbol.name,
      methodName,
      argumentCount,
    })
  }

  function visitNode(node: ts.Node): void {
    ts.forEachChild(node, visitNode)
    if (!ts.isCallExpression(node)) return
    const callee = node.expression
    if (ts.isPropertyAccessExpression(callee)) {
      addCall(callee.expression, callee.name.text, node.arguments.length)
    } else if (callee.getText() === 'retain') {
      // The renderer disposes what a scene retains.
      addCall(node.arguments[0], 'dispose', 0)
    }
  }

  for (const path of paths) visitNode(program.getSourceFile(path)!)
  return calls
}

/** Returns null if the C++ binding of `interfaceName` lacks `methodName`. */
export function getNativeArity(
  interfaceName: string,
  methodName: string
): Arity | null {
  const className =
    BINDING_CLASSES[interfaceName] ?? `JsiSk${interfaceName.replace(/^Sk/, '')}`
  const header = readText(`${BINDINGS_DIRECTORY}/${className}.h`)
  if (methodName === 'dispose') {
    return header.includes('installCommon(')
      ? { minCount: 0, maxCount: 0 }
      : null
  }

  const installation = new RegExp(
    `install(\\w+)\\([\\w\\s,]*"${methodName}",\\s*&?\\w+::(\\w+)`
  ).exec(header)
  if (!installation) return null
  const [, kind, memberName] = installation
  // A host function reads its arguments itself, so it declares no arity.
  if (/Host|Function/.test(kind)) return { minCount: 0, maxCount: Infinity }

  const signature = new RegExp(`\\s${memberName}\\(([^)]*)\\)[\\w ]* \\{`)
  const parameters = signature
    .exec(header)![1]
    .split(',')
    .filter((parameter) => parameter.trim() && !parameter.includes('Runtime &'))
  return {
    minCount: parameters.filter((parameter) => !/optional</i.test(parameter))
      .length,
    maxCount: parameters.length,
  }
}
