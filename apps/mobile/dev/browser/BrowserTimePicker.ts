// SKELETON
export class BrowserTimePicker {}
