import { getRandomValues } from 'expo-crypto'
import { Directory, Paths } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'
import { createMMKV } from 'react-native-mmkv'

import type { StorageOpener } from '../storage/KeyValueStorage'

const MMKV_DEFAULT_DIRECTORY = 'mmkv'
const KEY_NAME = 'storage-encryption-key'
const KEY_LENGTH_BYTES = 32

// MMKV takes the key as a string of at most 32 bytes. 64 single-byte characters give 192 random bits.
const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_'

// The background task reads the key while the phone is locked. The key is excluded from backups.
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/**
 * An iOS backup restores MMKV's files to another phone without their key. MMKV reports no error for a wrong key, so it
 * would keep writing to files that it cannot decode.
 */
function deleteUndecryptableFiles(): void {
  const directory = new Directory(Paths.document, MMKV_DEFAULT_DIRECTORY)
  if (directory.exists) directory.delete()
}

function createEncryptionKey(): string {
  deleteUndecryptableFiles()
  const randomBytes = getRandomValues(new Uint8Array(KEY_LENGTH_BYTES))
  const encryptionKey = Array.from(randomBytes, byte => KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length)).join('')
  SecureStore.setItem(KEY_NAME, encryptionKey, KEY_OPTIONS)

  return encryptionKey
}

export function createEncryptedStorageOpener(): StorageOpener {
  const encryptionKey = SecureStore.getItem(KEY_NAME, KEY_OPTIONS) ?? createEncryptionKey()

  return id => createMMKV({ id, encryptionKey, encryptionType: 'AES-256', recoveryStrategy: 'recover-on-error' })
}
