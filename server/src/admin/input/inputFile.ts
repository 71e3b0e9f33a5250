import { readFile, stat } from 'node:fs/promises'

import { OperatorError } from '../../OperatorError'

const MAX_FILE_SIZE_BYTES = 50_000_000

export async function readInputFile(filePath: string): Promise<Buffer> {
  try {
    const { size } = await stat(filePath)
    if (size > MAX_FILE_SIZE_BYTES) throw new Error(`size of ${size} bytes exceeds the limit of ${MAX_FILE_SIZE_BYTES}`)

    return await readFile(filePath)
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`)
  }
}
