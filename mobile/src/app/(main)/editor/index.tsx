export { EditorConsoleScreen as default } from '@features/EditorConsole/List/EditorConsoleScreen'
