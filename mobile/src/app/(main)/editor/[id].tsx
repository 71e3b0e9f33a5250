export { EditAdvisoryScreen as default } from '@features/EditorConsole/Form/EditAdvisoryScreen'
