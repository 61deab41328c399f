export * from './generated';
export { createClient, type Client } from './generated/client';
