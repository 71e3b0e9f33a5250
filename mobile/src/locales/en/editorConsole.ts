export const editorConsole = {}
