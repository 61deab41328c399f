export const legal = {
  termsLink: 'Terms',
  privacyLink: 'Privacy',
} as const;
