import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { ActionBar } from '@components/Layout/ActionBar'
import { Notice } from '@components/States/Notice'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import Phone from 'lucide-react-native/icons/phone'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'

const EMERGENCY_SERVICES = [
  { nameKey: 'help.coastGuard', number: '1554', background: 'danger' },
  { nameKey: 'help.coastalPolice', number: '1093', background: 'primary' }
] as const

export function EmergencyCalls(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppearance()
  const [failedNumber, setFailedNumber] = useState<string | null>(null)

  function openDialler(number: string): void {
    setFailedNumber(null)
    Linking.openURL(`tel:${number}`).catch(() => setFailedNumber(number))
  }

  return (
    <>
      {failedNumber !== null && (
        <Notice tone="danger" icon={PhoneOff} message={t('help.diallerFailed', { number: failedNumber })} isFullWidth />
      )}
      <ActionBar>
        <View style={styles.buttons}>
          {EMERGENCY_SERVICES.map(({ nameKey, number, background }) => (
            <Touchable
              key={number}
              aria-label={t('help.call', { name: t(nameKey), number })}
              onPress={() => openDialler(number)}
              style={[styles.button, { backgroundColor: colors[background] }]}
            >
              <View style={styles.number}>
                <Icon icon={Phone} color="onPrimary" />
                <AppText variant="title" color="onPrimary" allowFontScaling={false}>
                  {number}
                </AppText>
              </View>
              <AppText variant="small" color="onPrimary" isBold align="center" maxFontSizeMultiplier={1.3}>
                {t(nameKey)}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ActionBar>
    </>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER_RADIUS, flex: 1, padding: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  number: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'center' }
})
