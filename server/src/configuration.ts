import { describeValidationError } from '@chakara/domain/validation/primitives'
import { z } from 'zod'

import { OperatorError } from './OperatorError'

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(host)
}

function isLoopbackUrl(url: string): boolean {
  return isLoopbackHost(new URL(url).hostname)
}

const databaseUrlSchema = z
  .url({ protocol: /^postgres(ql)?$/, abort: true, error: 'must be a postgres:// URL' })
  .refine(
    url => isLoopbackUrl(url) || new URL(url).searchParams.has('sslmode'),
    'must state sslmode when the host is not loopback'
  )

const providerUrlSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be the full URL of an Open-Meteo endpoint' })
  .refine(url => isLoopbackUrl(url) || url.startsWith('https:'), 'must use https when the host is not loopback')

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6()
])

function isProxyAddressList(text: string): boolean {
  // Express rejects a subnet with the prefix length 0.
  return text
    .split(/\s*,\s*/)
    .every(address => proxyAddressSchema.safeParse(address).success && !address.endsWith('/0'))
}

// Express interprets a number as a hop count and a string as a list of addresses.
const trustProxySchema = z
  .string()
  .trim()
  .transform(text => (/^\d+$/.test(text) ? Number(text) : text))
  .refine(
    value => typeof value === 'number' || isProxyAddressList(value),
    'must be a hop count or a comma-separated list of proxy addresses and subnets'
  )

const adminConfigurationSchema = z.object({ DATABASE_URL: databaseUrlSchema })

const serverConfigurationSchema = adminConfigurationSchema
  .extend({
    TOKEN_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().includes('@'),
    WEATHER_API_URL: providerUrlSchema,
    MARINE_API_URL: providerUrlSchema,
    WEATHER_API_KEY: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: trustProxySchema.optional()
  })
  .refine(({ HOST, TRUST_PROXY }) => isLoopbackHost(HOST) || TRUST_PROXY !== undefined, {
    path: ['TRUST_PROXY'],
    error: 'is required when HOST is not loopback'
  })
  .transform(({ TRUST_PROXY = 'loopback', ...configuration }) => ({ ...configuration, TRUST_PROXY }))

export type ServerConfiguration = z.infer<typeof serverConfigurationSchema>

function parseEnvironment<Configuration>(
  schema: z.ZodType<Configuration>,
  environment: NodeJS.ProcessEnv
): Configuration {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''))
  const result = schema.safeParse(nonEmptyVariables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined)
  })
  if (!result.success) throw new OperatorError(`Invalid configuration. ${describeValidationError(result.error)}`)

  return result.data
}

export function parseServerConfiguration(environment: NodeJS.ProcessEnv): ServerConfiguration {
  return parseEnvironment(serverConfigurationSchema, environment)
}

export function parseAdminConfiguration(environment: NodeJS.ProcessEnv): z.infer<typeof adminConfigurationSchema> {
  return parseEnvironment(adminConfigurationSchema, environment)
}
