/** Lower-case words, without punctuation and annotations such as "[noise]". */
export function normalizeWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/\[.*?\]|<.*?>/g, ' ')
      .match(/[a-z']+/g) ?? []
  )
}

/** The minimum number of substitutions, insertions and deletions. */
export function countWordErrors(
  reference: string[],
  hypothesis: string[]
): number {
  let distances = Array.from(
    { length: hypothesis.length + 1 },
    (_, index) => index
  )
  for (const referenceWord of reference) {
    const nextDistances = [distances[0] + 1]
    hypothesis.forEach((word, index) => {
      const substitution = distances[index] + (word === referenceWord ? 0 : 1)
      nextDistances.push(
        Math.min(
          substitution,
          distances[index + 1] + 1,
          nextDistances[index] + 1
        )
      )
    })
    distances = nextDistances
  }
  return distances[hypothesis.length]
}
