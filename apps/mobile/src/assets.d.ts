// Metro resolves an imported asset to its module id.
declare module '*.ttf' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}
