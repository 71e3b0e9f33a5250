import { describe, expect, it } from 'vitest'

import { parseAdminConfiguration, parseServerConfiguration } from '../configuration'

const requiredVariables = {
  DATABASE_URL: 'postgres://chakara:database-password@localhost:5432/chakara',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Chakara <sign-in@example.com>',
  WEATHER_API_URL: 'https://weather.example.com/v1/forecast',
  MARINE_API_URL: 'https://marine.example.com/v1/marine'
}

function parseVariables(overrides) {
  return parseServerConfiguration({ ...requiredVariables, ...overrides })
}

describe('parseServerConfiguration', () => {
  it('defaults to port 3000 on loopback behind a local proxy', () => {
    expect(parseVariables()).toEqual({ ...requiredVariables, PORT: 3000, HOST: '127.0.0.1', TRUST_PROXY: 'loopback' })
  })

  it.each(Object.keys(requiredVariables))('names the missing variable %s', name => {
    expect(() => parseVariables({ [name]: undefined })).toThrow(`${name}: `)
  })

  it('treats an empty variable as missing', () => {
    expect(() => parseVariables({ TOKEN_SECRET: '' })).toThrow('TOKEN_SECRET: is required')
  })

  it.each([
    ['DATABASE_URL', 'mysql://localhost/chakara'],
    ['DATABASE_URL', 'postgres://database.example.com/chakara'],
    ['TOKEN_SECRET', 's'.repeat(31)],
    ['SMTP_URL', 'mail.example.com'],
    ['MAIL_FROM', 'Chakara'],
    ['WEATHER_API_URL', 'http://weather.example.com/v1/forecast'],
    ['MARINE_API_URL', 'http://127.0.0.1.example.com/v1/marine'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0']
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseVariables({ [name]: value })).toThrow(`${name}: `)
  })

  it.each([
    ['DATABASE_URL', 'postgres://database.example.com/chakara?sslmode=verify-full'],
    ['WEATHER_API_URL', 'http://127.0.0.1:8080/v1/forecast'],
    ['MARINE_API_URL', 'http://[::1]:8080/v1/marine'],
    ['TRUST_PROXY', 'loopback, 10.0.0.0/8']
  ])('accepts %s=%s', (name, value) => {
    expect(parseVariables({ [name]: value })[name]).toBe(value)
  })

  it('requires TRUST_PROXY when HOST is not loopback', () => {
    expect(() => parseVariables({ HOST: '0.0.0.0' })).toThrow('TRUST_PROXY: is required when HOST is not loopback')
  })

  it('reads a numeric TRUST_PROXY as a hop count', () => {
    expect(parseVariables({ HOST: '0.0.0.0', TRUST_PROXY: '1' }).TRUST_PROXY).toBe(1)
  })

  it('omits the invalid value from the error, because it can contain a password', () => {
    expect(() => parseVariables({ DATABASE_URL: 'postgres://chakara:secret@database.example.com/chakara' })).toThrow(
      /^Invalid configuration\. DATABASE_URL: must state sslmode when the host is not loopback$/
    )
  })
})

describe('parseAdminConfiguration', () => {
  it('requires only DATABASE_URL', () => {
    const { DATABASE_URL } = requiredVariables

    expect(parseAdminConfiguration({ DATABASE_URL })).toEqual({ DATABASE_URL })
  })
})
