export { NewAdvisoryScreen as default } from '@features/EditorConsole/Form/NewAdvisoryScreen'
