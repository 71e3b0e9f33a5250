import { Directory } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'
import { createMMKV } from 'react-native-mmkv'

import { createEncryptedStorageOpener } from '../encryptedStorage'

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }))
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: { document: 'documents' } }))
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItem: jest.fn(),
  setItem: jest.fn()
}))

const STORED_KEY = 'k'.repeat(32)
const deleteDirectory = jest.fn()

beforeEach(() => {
  jest.clearAllMocks()
  Directory.mockImplementation((...segments) => ({ exists: true, delete: () => deleteDirectory(segments.join('/')) }))
})

describe('without a stored key', () => {
  beforeEach(() => {
    SecureStore.getItem.mockReturnValue(null)
    createEncryptedStorageOpener()('device')
  })

  it('stores a 32-byte key that stays on this device', () => {
    expect(SecureStore.setItem).toHaveBeenCalledWith('storage-encryption-key', expect.stringMatching(/^[\w-]{32}$/), {
      keychainAccessible: 'after-first-unlock-this-device-only'
    })
  })

  it('encrypts with that key and AES-256', () => {
    const encryptionKey = SecureStore.setItem.mock.lastCall[1]

    expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey, encryptionType: 'AES-256' }))
  })

  it('deletes the files that a backup restored', () => {
    expect(deleteDirectory).toHaveBeenCalledWith('documents/mmkv')
  })
})

describe('with a stored key', () => {
  it('opens the existing files with it', () => {
    SecureStore.getItem.mockReturnValue(STORED_KEY)

    createEncryptedStorageOpener()('device')

    expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ id: 'device', encryptionKey: STORED_KEY }))
    expect(deleteDirectory).not.toHaveBeenCalled()
  })

  it('keeps the key and the files when the keychain cannot be read', () => {
    SecureStore.getItem.mockImplementation(() => {
      throw new Error('User interaction is not allowed')
    })

    expect(createEncryptedStorageOpener).toThrow('User interaction is not allowed')
    expect(SecureStore.setItem).not.toHaveBeenCalled()
    expect(deleteDirectory).not.toHaveBeenCalled()
  })
})
