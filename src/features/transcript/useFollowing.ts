import { useCallback, useEffect, useState } from 'react'

/** The idle time after a user's scroll until the list follows again. */
export const RESUME_DELAY_MS = 5_000

export interface Following {
  isFollowing: boolean
  beginDrag(): void
  endDrag(): void
  resumeFollowing(): void
}

/**
 * Tracks whether a list follows playback. While `isPlaying` is false, the list
 * stays where the user scrolled it.
 */
export function useFollowing(isPlaying: boolean): Following {
  const [isFollowing, setIsFollowing] = useState(true)
  const [isDragging, setIsDragging] = useState(false)

  useEffect(() => {
    if (isFollowing || isDragging || !isPlaying) return
    const timer = setTimeout(() => setIsFollowing(true), RESUME_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isFollowing, isDragging, isPlaying])

  return {
    isFollowing,
    beginDrag() {
      setIsFollowing(false)
      setIsDragging(true)
    },
    endDrag: () => setIsDragging(false),
    resumeFollowing: useCallback(() => setIsFollowing(true), []),
  }
}
