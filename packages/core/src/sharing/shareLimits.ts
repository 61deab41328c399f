export const MAX_SHARE_COUNT = 5;
export const MAX_SHARE_LABEL_LENGTH = 40;
