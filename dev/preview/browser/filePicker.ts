import { createFailure, createSuccess } from '@/domain/result'
import type { FileSystem } from '@/services/storage'
import type { ExternalFile, ExternalFiles } from '@/services/system'

const UPLOAD_DIRECTORY = '/uploads'
const UPLOAD_CHUNK_BYTE_COUNT = 16 * 1024 * 1024

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input')
  input.type = 'file'
  input.accept = 'audio/*,video/*'
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0])
    input.click()
  })
}

async function uploadFile(
  fileSystem: FileSystem,
  file: File
): Promise<ExternalFile> {
  const path = `${UPLOAD_DIRECTORY}/${crypto.randomUUID()}`
  await fileSystem.createDirectory(UPLOAD_DIRECTORY)
  await fileSystem.writeFile(path, new Uint8Array())
  for (let offset = 0; offset < file.size; offset += UPLOAD_CHUNK_BYTE_COUNT) {
    const chunk = await file
      .slice(offset, offset + UPLOAD_CHUNK_BYTE_COUNT)
      .arrayBuffer()
    await fileSystem.writeFileRange(path, offset, new Uint8Array(chunk))
  }
  return { uri: `file://${path}`, name: file.name }
}

/** A file input stands in for the picker, and a dropped file for a shared one. */
export function createWebExternalFiles(fileSystem: FileSystem): ExternalFiles {
  return {
    async pickFile() {
      const file = await chooseFile()
      if (!file) return createFailure('cancelled')
      return uploadFile(fileSystem, file).then(createSuccess, (error) =>
        createFailure('unreadable_file', String(error))
      )
    },
    subscribeToSharedFiles(listener) {
      document.ondragover = (event) => event.preventDefault()
      document.ondrop = async (event) => {
        event.preventDefault()
        const file = event.dataTransfer?.files[0]
        if (file) listener(await uploadFile(fileSystem, file))
      }
      return () => void (document.ondragover = document.ondrop = null)
    },
    releaseFile: (file) => fileSystem.removePath(new URL(file.uri).pathname),
  }
}
