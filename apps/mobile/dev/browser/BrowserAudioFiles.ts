// SKELETON
export class BrowserAudioFiles {}
