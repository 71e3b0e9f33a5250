import type { Confirmation } from '@infrastructure/DeviceDependencies'

function createTextElement(tagName: 'h3' | 'p' | 'button', textContent: string, value?: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent, value })
}

export function requestBrowserConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel
}: Confirmation): Promise<boolean> {
  const form = Object.assign(document.createElement('form'), { method: 'dialog' })
  form.append(createTextElement('button', cancelLabel, 'cancel'), createTextElement('button', confirmLabel, 'confirm'))

  const dialog = Object.assign(document.createElement('dialog'), { role: 'alertdialog' })
  dialog.append(createTextElement('h3', title), createTextElement('p', message), form)
  document.body.append(dialog)
  dialog.showModal()

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove()
      resolve(dialog.returnValue === 'confirm')
    })
  })
}
