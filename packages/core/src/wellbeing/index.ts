export * from './breathing';
export * from './playback';
