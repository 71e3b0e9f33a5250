import { validateApiUrl } from '../apiUrl'

describe('validateApiUrl', () => {
  it('accepts https in a release build', () => {
    expect(validateApiUrl('https://api.chakara.example', true)).toBe('https://api.chakara.example')
  })

  it('refuses http in a release build', () => {
    expect(() => validateApiUrl('http://api.chakara.example', true)).toThrow('must use https')
  })

  it('accepts http in a development build', () => {
    expect(validateApiUrl('http://localhost:3000', false)).toBe('http://localhost:3000')
  })

  it('names the variable when it is not set', () => {
    expect(() => validateApiUrl(undefined, false)).toThrow('EXPO_PUBLIC_API_URL must be set')
  })
})
