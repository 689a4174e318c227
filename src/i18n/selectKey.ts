/** Returns `key` if the catalog `section` has it, else `fallbackKey`. */
export function selectKey<Section extends object>(
  section: Section,
  key: string | null,
  fallbackKey: NoInfer<keyof Section & string>
): keyof Section & string {
  return key !== null && key in section
    ? (key as keyof Section & string)
    : fallbackKey
}
