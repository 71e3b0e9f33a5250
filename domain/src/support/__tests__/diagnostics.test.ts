import { describe, expect, it } from 'vitest'

import { extractCrashDetails } from '../diagnostics'

const hermesFrame = 'at saveCatch (address at index.android.bundle:1:204881)'

function buildError(message, stackFrames) {
  const stack = [`TypeError: ${message}`, ...stackFrames].join('\n    ')

  return Object.assign(new TypeError(message), { stack })
}

describe('extractCrashDetails', () => {
  it('returns the name and the stack frames without the message', () => {
    expect(extractCrashDetails(buildError('Invalid position 9.93, 76.26', [hermesFrame]))).toEqual({
      errorName: 'TypeError',
      stackFrames: [hermesFrame]
    })
  })

  it('omits a message line that has the format of a stack frame', () => {
    const error = buildError('Invalid notes: sardine\nat the reef 05:30:00', [hermesFrame])

    expect(extractCrashDetails(error).stackFrames).toEqual([hermesFrame])
  })

  it('keeps 30 of 31 stack frames', () => {
    expect(extractCrashDetails(buildError('Overflow', Array(31).fill(hermesFrame))).stackFrames).toHaveLength(30)
  })

  it('omits the content of a thrown value that is not an Error', () => {
    expect(extractCrashDetails({ lat: 9.93 })).toEqual({ errorName: 'UnknownError', stackFrames: [] })
  })
})
