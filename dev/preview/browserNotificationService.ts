import type { NotificationService } from '@infrastructure/notifications/NotificationService'

const TRAY_STYLE = 'position: fixed; inset: 8px 8px auto; display: grid; gap: 8px'
const BANNER_STYLE = `padding: 12px 16px; border: 0; border-radius: 16px; background: #303c54; color: white;
  font: 15px/1.4 system-ui; text-align: left; white-space: pre-line; cursor: pointer`

const tray = document.body.appendChild(Object.assign(document.createElement('div'), { style: TRAY_STYLE }))

async function requestPermission(): Promise<void> {
  await Notification.requestPermission()
}

/** Takes the permission from the browser, and draws each notification as a banner over the app. */
export const browserNotificationService: NotificationService = {
  async checkPermission() {
    return (await navigator.permissions.query({ name: 'notifications' })).state === 'granted'
  },
  requestPermission,
  openSettings: requestPermission,

  async showNotification({ id, title, body }) {
    const properties = { id, textContent: `${title}\n${body}`, style: BANNER_STYLE }
    tray.append(Object.assign(document.createElement('button'), properties))
  },
  cancelNotification: async id => document.getElementById(id)?.remove(),
  cancelAllNotifications: async () => tray.replaceChildren(),

  watchPresses(listener) {
    function handleClick({ target }: MouseEvent): void {
      if (!(target instanceof HTMLButtonElement)) return

      target.remove()
      listener(target.id)
    }

    tray.addEventListener('click', handleClick)

    return () => tray.removeEventListener('click', handleClick)
  }
}
