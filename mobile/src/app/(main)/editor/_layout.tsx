export { EditorLayout as default } from '@features/EditorConsole/EditorLayout'
