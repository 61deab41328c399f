// SKELETON
export class BrowserFilePicker {}
